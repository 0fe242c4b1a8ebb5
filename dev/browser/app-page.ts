import { fileURLToPath } from 'node:url';

import type { Browser, Page } from '@playwright/test';
import { identityEndpoints } from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';

import type { DevAccount } from '../server/accounts';
import type { DevServer } from '../server/dev-server';

export const WEB_DIRECTORY = fileURLToPath(new URL('../app/dist', import.meta.url));

/** Chromium logs every 4xx reply and failed request. The app handles those, so they are not errors. */
const NETWORK_LOG = /^Failed to load resource/;

export interface AppPageOptions {
  account?: DevAccount;
  path?: string;
  language?: Language;
  width?: number;
  beforeLoad?: (page: Page) => unknown;
}

/** Opens the app in a new browser context, signed in as `account` if one is given. */
export async function openAppPage(
  browser: Browser,
  server: DevServer,
  { account, path = '/', language = 'en', width = 390, beforeLoad }: AppPageOptions,
  errors: string[]
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: `${server.url}/app/`,
    viewport: { width, height: 844 },
    locale: language,
    timezoneId: 'Asia/Aden',
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
      errors.push(message.text());
  });

  if (account) {
    const state = { token: account.token, user: await account.call(identityEndpoints.getProfile) };
    await page.addInitScript(
      (session) => {
        if (window === window.top && sessionStorage.getItem('session') === null)
          sessionStorage.setItem('session', session);
      },
      JSON.stringify({ state, version: 0 })
    );
  }
  await beforeLoad?.(page);
  await page.goto(`.${path}`);
  return page;
}
