const LINK_PREFIX = 'qamariya:/';

export interface QrLink {
  path: string;
  params: Record<string, string | undefined>;
}

/** Builds the content of a QR code: a deep link, so that a phone's camera also opens the app. */
export function buildQrLink(path: string, params: Record<string, string>): string {
  return `${LINK_PREFIX}${path}?${new URLSearchParams(params).toString()}`;
}

/** Converts one of the app's links to a route with its query. Any other `url` is unchanged. */
export function stripLinkScheme(url: string): string {
  return url.replace(new RegExp(`^${LINK_PREFIX}/*`), '/');
}

/** Returns `undefined` for content that is not one of the app's links. */
export function parseQrLink(content: string): QrLink | undefined {
  if (!content.startsWith(LINK_PREFIX)) return undefined;
  const [path = '', query] = content.slice(LINK_PREFIX.length).split('?');
  return { path, params: Object.fromEntries(new URLSearchParams(query)) };
}
