import { APP_LINK } from '../../appLink';

/** An allowed address fixes the scheme and, where it has them, the host, the port and the start of the path. */
export function isAllowedReturnUrl(returnUrl: string, alsoAllowed: readonly string[]): boolean {
  if (!URL.canParse(returnUrl)) return false;
  const url = new URL(returnUrl);
  return [APP_LINK, ...alsoAllowed]
    .map((allowed) => new URL(allowed))
    .some(
      ({ protocol, hostname, port, pathname }) =>
        url.protocol === protocol &&
        (!hostname || url.hostname === hostname) &&
        (!port || url.port === port) &&
        url.pathname.startsWith(pathname),
    );
}
