import { mkdir } from 'node:fs/promises';

import { expect, test as base } from '@playwright/test';
import axe from 'axe-core';
import sharp from 'sharp';

import { openAppPage, WEB_DIRECTORY } from '../../dev/browser/app-page';
import { findAccount } from '../../dev/server/accounts';
import { loadSampleData } from '../../dev/server/sample-data';
import { startTemporaryServer } from '../../dev/server/temporary-server';
import { TEST_ACCOUNTS } from '../../dev/server/test-accounts';

const OUTPUT_DIRECTORY = '.data/screens';
const PHONE_WIDTHS = [390, 320];
const WIDE_WIDTH = 1280;
const RAW_VALUE = /\{\{|undefined|\bNaN\b|\[object|[0-9a-f]{8}-[0-9a-f]{4}-|\d{4}-\d\d-\d\dT/;

const test = base.extend({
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
    { scope: 'worker', timeout: 300_000 },
  ],
});

function failApiCalls(page, state) {
  return page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => (state === 'offline' ? route.abort() : route.fulfill({ status: 500, json: {} }))
  );
}

async function waitUntilLoaded(page) {
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar', { name: /^(Loading|جارٍ التحميل)$/ })).toHaveCount(0);
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && document.body.innerText !== ''
  );
}

/** Lists text that crosses the side of the window, other than inside a horizontal scroller. */
function listOverflowingText() {
  const isInScroller = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > window.innerWidth + 1) && !isInScroller(element);
    })
    .map((element) => element.textContent);
}

async function listAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`
    );
}

async function captureAtWidth(page, width, problems) {
  await page.setViewportSize({ width, height: 844 });
  await page.waitForTimeout(250);
  await waitUntilLoaded(page);
  problems.push(
    ...(await page.evaluate(listOverflowingText)).map((text) => `Overflow at ${width}: ${text}`)
  );
  return page.screenshot();
}

async function saveContactSheet(name, images, across) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(images, {
    join: { across, shim: 8, background: '#7F8B88', halign: 'centre' },
  }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

/**
 * Captures a screen in both languages at each width, and fails on a console error, overflow, a raw
 * value or a serious accessibility violation.
 *
 * - `as`: a test account's name, or a function of `{ server, people }` that returns an account.
 * - `path`: the route, or a function of `{ server, people, account }` that returns it.
 * - `prepare`: takes the page to the state to capture. `selectText(english, arabic)` selects a label.
 * - `state`: `offline` or `error` makes every API call fail in that way.
 * - `wide`: also captures a desktop window.
 */
export function defineScreen(name, { as, path, prepare, state, wide }) {
  test(name, async ({ browser, sample }) => {
    const problems = [];
    const phoneImages = [];
    const wideImages = [];

    for (const language of ['ar', 'en']) {
      const account = typeof as === 'function' ? await as(sample) : sample.people[as];
      const route = typeof path === 'function' ? await path({ ...sample, account }) : path;
      const beforeLoad = state && ((page) => failApiCalls(page, state));
      const page = await openAppPage(
        browser,
        sample.server,
        { account, path: route, language, beforeLoad },
        problems
      );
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
      problems.push(
        ...(await page.locator('body').innerText())
          .split('\n')
          .filter((line) => RAW_VALUE.test(line))
      );
      await page.context().close();
    }

    await saveContactSheet(name, phoneImages, phoneImages.length);
    if (wide) await saveContactSheet(`${name}-wide`, wideImages, 1);
    expect(problems).toEqual([]);
  });
}
