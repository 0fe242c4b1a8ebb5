import path from 'node:path';

import axios from 'axios';
import { ExpoRoot } from 'expo-router';
import { fireEvent, getMockContext, render, screen, waitFor } from 'expo-router/testing-library';
import { I18nManager } from 'react-native';

import { queryClient } from '~/shared/api';
import { setLanguage } from '~/shared/i18n';
import { clearSession, startSession, useSessionStore } from '~/shared/session';

const POLL_INTERVAL_MS = 5;
/**
 * When renders are slow, a check runs on every turn of the event loop. The count must exceed the
 * turns that renders and effects take to start the next request.
 */
const IDLE_CHECK_COUNT = 16;
const TIMEOUT_MS = 120_000;

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');
export const sample = JSON.parse(process.env.SAMPLE_SERVER);

/** Waits until `IDLE_CHECK_COUNT` consecutive checks find no request in progress. */
export async function waitForRequests() {
  let idleCount = 0;
  await waitFor(
    () => {
      const requestCount = queryClient.isFetching() + queryClient.isMutating();
      idleCount = requestCount === 0 ? idleCount + 1 : 0;
      if (idleCount < IDLE_CHECK_COUNT) throw new Error(`${requestCount} requests are in progress`);
    },
    { interval: POLL_INTERVAL_MS, timeout: TIMEOUT_MS }
  );
}

/** Renders the whole app at `url`, signed in as the named test account. */
export async function renderApp(url, { as, language = 'en' } = {}) {
  await useSessionStore.persist.rehydrate();
  queryClient.clear();
  if (as) startSession(sample.sessions[as]);
  else clearSession();
  I18nManager.isRTL = language === 'ar';
  await setLanguage(language);

  render(<ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={url} />);
  await waitForRequests();
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Delays each request that starts during `action` until `action` has ended. */
export async function delayRequestsDuring(action) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  const interceptorId = axios.interceptors.request.use((config) => release.then(() => config));
  try {
    await action();
  } finally {
    axios.interceptors.request.eject(interceptorId);
    releaseRequests();
  }
}

/** Fails the next request to `endpointPath` as a lost connection does, before or after the server gets it. */
export function dropNextRequest(endpointPath, { reachesServer }) {
  const interceptorId = axios.interceptors.request.use((config) => {
    if (!config.url.endsWith(endpointPath)) return config;
    axios.interceptors.request.eject(interceptorId);
    const sendRequest = axios.getAdapter(config.adapter);
    return {
      ...config,
      async adapter(request) {
        if (reachesServer) await sendRequest(request);
        throw new Error('The connection was lost');
      },
    };
  });
}
