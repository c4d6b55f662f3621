const ORIGIN = /^(?:https?:\/\/[^/]+|pickup:\/\/)?\/*/i;

/**
 * The route behind a link. Links to the web app carry an `/app` prefix that phones do not use.
 * Anything but an invite, a claim or a web app link passes through, sign-in callbacks included.
 */
export function screenOfLink(link: string): string {
  const path = link.replace(ORIGIN, '');
  if (/^(i|claim)\//.test(path)) return `/${path}`;
  const inWebApp = /^app(?:\/+|$|(?=[?#]))/;
  return inWebApp.test(path) ? path.replace(inWebApp, '/') : link;
}
