import { identityEndpoints } from '@qamariya/contracts/identity';

import {
  chooseFile,
  createAccount,
  drawPicture,
  enterPin,
  expect,
  getButton,
  getField,
  getOperator,
  getSheet,
  getText,
  pressButton,
  test,
} from '../browser';
import { getAd, publishAd } from '../harness/ads';
import { createProduct } from '../harness/catalog';

/** Longer than an ad must be on screen to count as an impression. */
const VIEW_DURATION_MS = 2500;
const FLUSH_INTERVAL_MS = 30_000;

function createAdvertiser(server) {
  return createAccount(server, { roles: ['advertiser'], balances: { YER: 50_000 } });
}

function recordRequestPaths(page) {
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  return paths;
}

test('Acceptance check 11: an ad shows on Home only after an operator approves it', async ({
  openApp,
  server,
}) => {
  const advertiser = await createAccount(server, { balances: { YER: 50_000 } });
  await createProduct(await createAccount(server, { roles: ['trader'] }), {
    title: 'Sidr honey',
    description: 'From Wadi Doan',
  });
  const page = await openApp({ account: advertiser, path: '/profile' });

  await pressButton(page, /^Ads manager/);
  await getField(page, 'Company name').fill('Doan Apiaries');
  await getField(page, 'Registration number').fill('٤٤١٧٠');
  await pressButton(page, /^Governorate/);
  await pressButton(getSheet(page), 'Hadramawt');
  await pressButton(page, 'Register the company');

  await pressButton(page, 'New ad');
  await getField(page, 'Title').fill('The new harvest is here');
  await pressButton(page, /^Links to/);
  await getSheet(page).getByRole('searchbox').fill('honey');
  await pressButton(getSheet(page), /^Sidr honey/);
  await chooseFile(page, 'Add photo', await drawPicture('honey-pot', { background: '#FFE7A8' }));
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Inside Yemen' }).click();
  await pressButton(page, 'Continue');
  await getField(page, 'Amount').fill('20,000');
  await pressButton(page, 'Send for review');
  await enterPin(page);
  await expect(getText(page, 'In review')).toBeVisible();

  await page.goto('.', { waitUntil: 'networkidle' });
  await expect(getText(page, 'Recent activity')).toBeVisible();
  await expect(getButton(page, /Doan Apiaries/)).toHaveCount(0);

  const backOffice = await openApp({ account: await getOperator(server), path: '/admin/ads' });
  await pressButton(backOffice, /^Doan Apiaries/);
  await expect(getText(backOffice, '44170')).toBeVisible();
  await pressButton(backOffice, 'Approve');
  await expect(getText(backOffice, 'Nothing is waiting')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Ad The new harvest is here Doan Apiaries');
  await expect(getText(page, 'From Wadi Doan')).toBeVisible();

  await page.goto('./ads');
  await pressButton(page, /^The new harvest is here/);
  await pressButton(page, 'Stop the ad');
  await pressButton(getSheet(page), 'Stop the ad');
  await expect(getText(page, 'Returned to your wallet')).toBeVisible();
});

test('only the slide that was on screen is counted, without refetching Home', async ({
  openApp,
  server,
}) => {
  const advertiser = await createAdvertiser(server);
  const ads = [await publishAd(server, advertiser), await publishAd(server, advertiser)];
  const page = await openApp({
    account: await createAccount(server),
    beforeLoad: (newPage) => newPage.clock.install(),
  });
  await expect(getButton(page, /Harazi coffee/)).toBeVisible();

  const requestPaths = recordRequestPaths(page);
  // Each timer up to the impression starts only after a render, so one jump may not be enough.
  const reportRequest = expect
    .poll(async () => {
      await page.clock.fastForward(FLUSH_INTERVAL_MS);
      return requestPaths;
    })
    .toContain('/ads/reports');
  await Promise.all([page.waitForResponse('**/ads/reports'), reportRequest]);
  const counts = await Promise.all(
    ads.map(async (ad) => (await getAd(advertiser, ad)).impressions)
  );
  await page.waitForTimeout(300);
  expect(counts.toSorted()).toEqual([0, 1]);
  expect(requestPaths).not.toContain('/wallets');
});

test('an ad below the fold is not reported until it is opened', async ({ openApp, server }) => {
  const advertiser = await createAdvertiser(server);
  const ad = await publishAd(server, advertiser, { target: '/transfer' });
  const page = await openApp({
    account: await createAccount(server),
    beforeLoad: (newPage) => newPage.setViewportSize({ width: 390, height: 480 }),
  });
  const requestPaths = recordRequestPaths(page);
  await expect(getButton(page, /Harazi coffee/)).toBeAttached();
  await page.waitForTimeout(VIEW_DURATION_MS);
  await pressButton(page, /^Notifications/);
  await pressButton(page, 'Back');
  expect(requestPaths).not.toContain('/ads/reports');

  await pressButton(page, /Harazi coffee/);
  await expect.poll(() => getAd(advertiser, ad)).toMatchObject({ impressions: 1, clicks: 1 });
});

test('without consent, ads can be swiped and opened but nothing is reported', async ({
  openApp,
  server,
}) => {
  const advertiser = await createAdvertiser(server);
  for (const title of ['Offer one', 'Offer two'])
    await publishAd(server, advertiser, { title, target: '/transfer' });
  const viewer = await createAccount(server);
  await viewer.call(identityEndpoints.updateProfile, { body: { adMeasurement: false } });
  const page = await openApp({ account: viewer });
  const requestPaths = recordRequestPaths(page);

  const slide = getButton(page, /Offer/);
  const firstText = await slide.textContent();
  await slide.dragTo(slide, {
    sourcePosition: { x: 240, y: 8 },
    targetPosition: { x: 40, y: 8 },
    steps: 5,
  });
  await expect(slide).not.toHaveText(firstText);
  await slide.click();
  await expect(getField(page, 'Phone number')).toBeVisible();
  expect(requestPaths).not.toContain('/ads/reports');
});
