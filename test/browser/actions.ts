import { expect as baseExpect } from '@playwright/test';
import QRCode from 'qrcode';
import sharp from 'sharp';

import { TEST_PIN } from '../../dev/server/test-accounts';
import { readSignInCode } from '../harness/sms';

// The production tests use these actions outside Playwright's runner and its configuration.
const expect = baseExpect.configure({ timeout: 15_000 });

/** Finds a button by its exact name, or by a pattern. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Finds visible text. Screens lower in the stack stay in the document, hidden. */
export function getText(scope, text) {
  return scope.getByText(text).filter({ visible: true }).first();
}

/** The topmost open sheet. */
export function getSheet(page) {
  return page.getByRole('dialog').last();
}

export function getBalances(page) {
  return page.getByRole('group', { name: /Balances|الأرصدة/ });
}

export async function pressButton(scope, name) {
  await getButton(scope, name).click();
}

/** Types a PIN on the visible keypad and submits it. */
export async function enterPin(page, pin = TEST_PIN) {
  await expect(page.getByRole('status', { name: /: 0$/ }).last()).toBeVisible();
  for (const digit of pin) await getButton(page, digit).last().click();
  await page.keyboard.press('Enter');
}

export async function chooseNewPin(page, pin) {
  await expect(getText(page, 'Choose a new PIN')).toBeVisible();
  await enterPin(page, pin);
  await expect(getText(page, 'Repeat the PIN')).toBeVisible();
  await enterPin(page, pin);
}

/** Asks for a code for `phone` and returns it. */
export async function requestSignInCode(page, server, phone) {
  await getField(page, 'Phone number').fill(phone.replace('+967', ''));
  await pressButton(page, 'Send code');
  await expect(getField(page, 'Verification code')).toBeFocused();
  return readSignInCode(server, phone);
}

/** Asks for a code for `phone`, types it and returns it. */
export async function enterPhoneAndCode(page, server, phone) {
  const code = await requestSignInCode(page, server, phone);
  await page.keyboard.type(code, { delay: 30 });
  return code;
}

/** Presses the button that opens a file picker and chooses `buffer`. */
export async function chooseFile(
  page,
  buttonName,
  buffer,
  { name = 'photo.jpg', mimeType = 'image/jpeg' } = {}
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({ name, mimeType, buffer });
}

/** Draws a camera frame that shows `image`, for the `cameraImage` option of `openApp`. */
export function drawCameraFrame(image) {
  return sharp(image).resize(640, 480, { fit: 'contain', background: 'white' }).jpeg().toBuffer();
}

export async function drawQrFrame(content) {
  return drawCameraFrame(await QRCode.toBuffer(content, { width: 480 }));
}

/** Presses a print button and returns the HTML that is sent to the print dialog. */
export async function capturePrintedHtml(page, buttonName) {
  await page.evaluate(() => {
    const observer = new MutationObserver(([{ addedNodes }]) => {
      window.printedHtml ??= addedNodes[0]?.srcdoc;
    });
    observer.observe(document.body, { childList: true });
  });
  await pressButton(page, buttonName);
  return (await page.waitForFunction(() => window.printedHtml)).jsonValue();
}

/** Waits until the query cache that survives a reload contains `text`. */
export async function waitForPersistedCache(page, text) {
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem('query-cache')))
    .toContain(text);
}
