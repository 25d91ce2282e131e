import type { SignInBrowser } from '@odomark/frontend/src/device/system';

const POLL_MS = 1000;

/** A pop-up. Its last page, public/signed-in.html, reports its own address and is then closed from here. */
export const popUpSignInBrowser: SignInBrowser = {
  returnUrl: `${location.origin}/signed-in.html`,

  open(url) {
    const popUp = window.open(url, 'sign-in', 'popup,width=420,height=640');
    const channel = new BroadcastChannel('odomark.signed-in');
    return new Promise((resolve) => {
      const poll = setInterval(() => (popUp?.closed ?? true) && finish(null), POLL_MS);
      channel.onmessage = (event: MessageEvent<string>) => finish(event.data);

      function finish(returnedTo: string | null): void {
        clearInterval(poll);
        channel.close();
        popUp?.close();
        resolve(returnedTo);
      }
    });
  },
};
