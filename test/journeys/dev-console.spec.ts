import { identityEndpoints } from '@qamariya/contracts/identity';

import { expect, getText, pressButton, readSignInCode, test } from '../browser';

const phone = '+967771234567';

test('the development console shows a sign-in code', async ({ server, page }) => {
  await server.call(identityEndpoints.requestOtp, { body: { phone } });
  await page.goto(`${server.url}/dev/`);

  await expect(getText(page, await readSignInCode(server, phone))).toBeVisible();
});

test('the development console sets the outcome of the biller', async ({ server, page }) => {
  await page.goto(`${server.url}/dev/`);
  await pressButton(page, 'Pending');

  await expect.poll(() => server.biller.outcome).toBe('pending');
});
