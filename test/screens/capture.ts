import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import { expect, test as base } from '@playwright/test';
import { commonRefusals } from '@qamariya/contracts/http';
import sharp from 'sharp';

import { openAppPage, WEB_DIRECTORY } from '../../dev/browser/app-page';
import { createAccount, findAccount, getOperator } from '../../dev/server/accounts';
import { loadSampleData } from '../../dev/server/sample-data';
import { startTemporaryServer } from '../../dev/server/temporary-server';
import { TEST_ACCOUNTS } from '../../dev/server/test-accounts';
import { listAccessibilityViolations, listOverflows, listRawValues } from './checks';

const OUTPUT_DIRECTORY = '.data/screens';
const PHONE_WIDTHS = [390, 320];
const WIDE_WIDTH = 1280;
const QUERY_RETRY_DURATION_MS = 4000;

const WORKER_FIXTURE = { scope: 'worker', timeout: 300_000 };

const sampleTest = base.extend({
  sample: [
    async ({}, provide) => {
      const server = await startTemporaryServer({ webDirectory: WEB_DIRECTORY });
      await loadSampleData(server);
      const people = {};
      for (const [name, { phone }] of Object.entries(TEST_ACCOUNTS))
        people[name] = await findAccount(server, phone);
      await provide({ server, people });
      await server.stop();
    },
    WORKER_FIXTURE,
  ],
});

/** Its server has an account for each role, and nobody has done anything yet. */
const emptyTest = base.extend({
  sample: [
    async ({}, provide) => {
      const server = await startTemporaryServer({ webDirectory: WEB_DIRECTORY });
      const people = { operator: await getOperator(server), regular: await createAccount(server) };
      for (const role of ['trader', 'courier', 'advertiser'])
        people[role] = await createAccount(server, { roles: [role] });
      await provide({ server, people });
      await server.stop();
    },
    WORKER_FIXTURE,
  ],
});

const API_FAILURES = {
  offline: (route) => route.abort(),
  error(route) {
    const { status, code, text } = commonRefusals.internalError();
    const message = text[route.request().headers()['accept-language']];
    return route.fulfill({ status, json: { code, message } });
  },
};

async function failApiCalls(page, state) {
  if (state in API_FAILURES)
    await page.route((url) => !url.pathname.startsWith('/app'), API_FAILURES[state]);
}

async function waitUntilLoaded(page) {
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar', { name: /^(Loading|جارٍ التحميل)$/ })).toHaveCount(0);
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && document.body.innerText !== ''
  );
}

async function captureAtWidth(page, width, problems) {
  await page.setViewportSize({ width, height: 844 });
  await page.waitForTimeout(250);
  await waitUntilLoaded(page);
  problems.push(...(await listOverflows(page)));
  return page.screenshot();
}

async function saveContactSheet(name, images, across) {
  const path = `${OUTPUT_DIRECTORY}/${name}.png`;
  await mkdir(dirname(path), { recursive: true });
  await sharp(images, {
    join: { across, shim: 8, background: '#7F8B88', halign: 'centre' },
  }).toFile(path);
}

/**
 * Captures a screen in both languages at each width, and fails on a console error, overflow, a raw
 * value or a serious accessibility violation.
 *
 * - `as`: a test account's name, or a function of `{ server, people }` that returns an account.
 * - `path`: the route, or a function of `{ server, people, account }` that returns it.
 * - `prepare`: takes the page to the state to capture. `selectText(english, arabic)` selects a label.
 * - `state`: `empty` leaves out the sample data. `offline` or `error` makes every API call fail in that way.
 * - `wide`: also captures a desktop window.
 */
export function defineScreen(name, { as, path, prepare, state, wide }) {
  const test = state === 'empty' ? emptyTest : sampleTest;
  test(name, async ({ browser, sample }) => {
    const problems = [];
    const phoneImages = [];
    const wideImages = [];

    for (const language of ['ar', 'en']) {
      const account = typeof as === 'function' ? await as(sample) : sample.people[as];
      const route = typeof path === 'function' ? await path({ ...sample, account }) : path;
      const beforeLoad = (page) => failApiCalls(page, state);
      const page = await openAppPage(
        browser,
        sample.server,
        { account, path: route, language, beforeLoad },
        problems
      );
      if (state === 'error') await page.waitForTimeout(QUERY_RETRY_DURATION_MS);
      await prepare?.({
        ...sample,
        account,
        page,
        selectText: (english, arabic) => (language === 'ar' ? arabic : english),
      });

      for (const width of PHONE_WIDTHS)
        phoneImages.push(await captureAtWidth(page, width, problems));
      if (language === 'ar') problems.push(...(await listAccessibilityViolations(page)));
      if (wide) wideImages.push(await captureAtWidth(page, WIDE_WIDTH, problems));
      problems.push(...(await listRawValues(page)));
      await page.context().close();
    }

    await saveContactSheet(name, phoneImages, phoneImages.length);
    if (wide) await saveContactSheet(`${name}-wide`, wideImages, 1);
    expect(problems).toEqual([]);
  });
}
