import type { SignInBrowser } from '@odomark/frontend/src/device/system';

const CLOSED_POLL_MS = 500;

/** A pop-up. Its last page, public/signed-in.html, reports its own address on this channel. */
export const popUpSignInBrowser: SignInBrowser = {
  returnUrl: `${location.origin}/signed-in.html`,
  open(url) {
    const popUp = window.open(url, 'sign-in', 'popup,width=420,height=640');
    const channel = new BroadcastChannel('odomark.signed-in');
    return new Promise((resolve) => {
      // A page with an opener policy makes an open pop-up read as closed, so wait for the focus to return too.
      let closedPolls = 0;
      const poll = setInterval(() => {
        closedPolls = (popUp?.closed ?? true) && document.hasFocus() ? closedPolls + 1 : 0;
        if (closedPolls > 10) finish(null);
      }, CLOSED_POLL_MS);

      function finish(returnedTo: string | null): void {
        clearInterval(poll);
        channel.close();
        resolve(returnedTo);
      }
      channel.onmessage = (event: MessageEvent<string>) => finish(event.data);
    });
  },
};
