import { html, type Html } from '@odomark/backend';

function page(content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Local sign-in provider</title>
      <body style="max-width:22rem;margin:3rem auto;padding:0 1rem;font:16px/2.2 system-ui">
        ${content}
      </body>
    </html>`.markup;
}

function hidden(parameters: URLSearchParams): Html[] {
  return [...parameters].map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

export function accountChooser(parameters: URLSearchParams): string {
  return page(html`
    <h1>Local provider</h1>
    <p>This stands in for Google and Apple. Sign in as anyone.</p>
    <form>
      ${hidden(parameters)}
      <p>
        <label>E-mail <input name="email" type="email" autofocus /></label>
      </p>
      <p>
        <label><input name="verified" type="checkbox" checked /> Verified by the provider</label>
      </p>
      <button>Continue</button>
      <button name="cancel" value="yes">Cancel</button>
    </form>
  `);
}

/** Posts the address's query to it, as a provider does for `response_mode=form_post`. */
export function formPost({ origin, pathname, searchParams }: URL): string {
  return page(html`
    <form method="post" action="${origin}${pathname}">${hidden(searchParams)}</form>
    <script>
      document.forms[0].submit();
    </script>
  `);
}
