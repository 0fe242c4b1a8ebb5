import { createURL } from 'expo-linking';

import { buildEndpointUrl } from '~/shared/api';

import { shareText } from './share';

/** Shares the web address of a route, so that it also opens for someone without the app. */
export function shareLink(title: string, route: string): Promise<void> {
  // The base applies only in a browser, where the API's address may be relative.
  const url = new URL(buildEndpointUrl({ path: `/app${route}` }), createURL('/'));
  return shareText(`${title}\n${url.href}`);
}
