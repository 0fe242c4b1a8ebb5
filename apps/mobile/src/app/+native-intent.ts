import { stripLinkScheme } from '~/shared/qr';

/** The router decodes a full link's query twice, which turns a phone number's `+` into a space. */
export function redirectSystemPath({ path }: { path: string }): string {
  return stripLinkScheme(path);
}
