import { identityEndpoints } from '@qamariya/contracts/identity';

import {
  createAccount,
  expect,
  getButton,
  getField,
  getOperator,
  getSheet,
  test,
} from '../browser';

const MAX_TAB_COUNT = 80;

async function focusWithTab(page, control) {
  await expect(control).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function pressWithKeyboard(page, control) {
  await focusWithTab(page, control);
  await page.keyboard.press('Enter');
}

test('an operator rejects a case with the keyboard alone', async ({ server, openApp }) => {
  const applicant = await createAccount(server, { fullName: 'Huda Salem Omar', verified: false });
  const page = await openApp({ account: await getOperator(server), path: '/admin', width: 1280 });

  await pressWithKeyboard(page, getButton(page.getByRole('navigation'), /^Identity/));
  await pressWithKeyboard(page, getButton(page, /^Huda Salem Omar/));
  await pressWithKeyboard(page, getButton(page, 'Reject with a reason'));
  await focusWithTab(page, getField(page, 'Reason'));
  await page.keyboard.type('The photo is unreadable');
  await pressWithKeyboard(page, getButton(getSheet(page), 'Reject'));

  await expect
    .poll(() => applicant.call(identityEndpoints.getProfile))
    .toMatchObject({ kycStatus: 'rejected' });
});
