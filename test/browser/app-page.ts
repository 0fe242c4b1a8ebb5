import { fileURLToPath } from 'node:url';

import { identityEndpoints } from '@qamariya/contracts/identity';

export const WEB_DIRECTORY = fileURLToPath(new URL('../../dev/app/dist', import.meta.url));

/** Chromium logs every 4xx reply and failed request. The app handles those, so they are not errors. */
const NETWORK_LOG = /^Failed to load resource/;

/** Opens the app in a new browser context, signed in as `account` if one is given. */
export async function openAppPage(
  browser,
  server,
  { account, path = '/', language = 'en', width = 390, beforeLoad },
  errors
) {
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
