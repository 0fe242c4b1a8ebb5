import path from 'node:path';

import { ExpoRoot } from 'expo-router';
import { act, getMockContext, render } from 'expo-router/testing-library';

import { queryClient } from '~/shared/api';
import { setLanguage } from '~/shared/i18n';
import { clearSession, startSession, useSessionStore } from '~/shared/session';

const POLL_INTERVAL_MS = 25;

export const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');
export const sample = JSON.parse(process.env.SAMPLE_SERVER);

/** Waits until two checks in a row find no request in progress. */
export async function waitForRequests() {
  for (let idleCount = 0; idleCount < 2;) {
    await act(() => new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS)));
    idleCount = queryClient.isFetching() === 0 ? idleCount + 1 : 0;
  }
}

/** Renders the whole app at `url`, signed in as the named test account. */
export async function renderApp(url, { as, language = 'en' } = {}) {
  await useSessionStore.persist.rehydrate();
  queryClient.clear();
  if (as) startSession(sample.sessions[as]);
  else clearSession();
  await setLanguage(language);

  render(<ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={url} />);
  await waitForRequests();
}
