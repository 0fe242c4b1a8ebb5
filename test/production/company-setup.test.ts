import { expect, it } from 'vitest';

import { waitUntil } from '../../dev/production/processes';
import {
  enterPin,
  getBalances,
  getButton,
  getField,
  getSheet,
  getText,
  pressButton,
} from '../browser/actions';
import { completeRegistration, startRemittance, submitDeposit } from '../browser/wallet';
import { startDistribution } from './distribution';
import { setUpProduction } from './fixtures';

const FOUNDER_PHONE = '+967771230002';
const COLLEAGUE = { phone: '+967771230003', fullName: 'Huda Salem Omar', pin: '13579' };
const RECEIVER = { phone: '+967771230004', fullName: 'Salem Nasser Ahmed' };

const production = setUpProduction();

async function waitForSms(phone) {
  const { text } = await waitUntil(`an SMS to ${phone}`, () =>
    production.kannel.listMessages().find((message) => message.phone === phone)
  );
  return text;
}

async function submitPhoneAndCode(page, phone) {
  await pressButton(page, 'Sign in or register');
  await getField(page, 'Phone number').fill(phone);
  await pressButton(page, 'Send code');
  const [code] = /\d{6}/.exec(await waitForSms(phone));
  await getField(page, 'Verification code').fill(code);
}

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

async function submitForm(page, buttonName = 'Save') {
  await Promise.all([
    page.waitForResponse((response) => response.request().method() !== 'GET'),
    pressButton(page, buttonName),
  ]);
}

/** Each key is the title of a row of the set-up checklist. */
const SETUP_STEPS = {
  async 'Add a branch'(page) {
    await getButton(page, 'Add a branch').first().click();
    const texts = ['فرع حدة', 'Hadda branch', 'شارع حدة', 'Hadda Street', 'يومياً', 'Every day'];
    for (const [index, text] of texts.entries())
      await page.getByRole('textbox').nth(index).fill(text);
    for (const name of [/^Governorate/, 'Sana’a City']) await pressButton(page, name);
    await submitForm(page);
  },
  async 'Publish today’s rates'(page) {
    const getRates = (name) => page.getByRole('group', { name });
    await fillFields(getRates('US dollar'), { 'Buy rate': '530', 'Sell rate': '535' });
    await fillFields(getRates('Saudi riyal'), { 'Buy rate': '139', 'Sell rate': '140' });
    await submitForm(page, 'Publish rates');
  },
  async 'Appoint a second operator'(page) {
    await page.getByRole('searchbox').fill('Huda');
    await pressButton(page, /^Huda/);
    await page.getByRole('switch', { name: 'Operator' }).click();
    await submitForm(page, 'Confirm');
  },
  async 'Add the company’s contacts'(page) {
    await fillFields(page, {
      'Phone number': '771230000',
      'Head office in Arabic': 'صنعاء',
      'Head office in English': 'Sana’a',
      'Hours in Arabic': 'يومياً',
      'Hours in English': 'Every day',
    });
    await submitForm(page);
  },
  async 'Add a partner'(page) {
    await getButton(page, 'Add a partner').first().click();
    await fillFields(page, { 'Name in Arabic': 'البن', 'Name in English': 'Al Bun', Fee: '1.5' });
    await pressButton(page, '+ Add a country');
    await pressButton(getSheet(page), /Saudi Arabia/);
    await submitForm(page);
  },
  async 'Open a delivery route'(page) {
    await pressButton(page, /^Sana’a City/);
    await page.getByRole('switch', { name: 'We deliver on this route' }).click();
    await submitForm(page);
  },
  async 'Add store categories'(page) {
    await getButton(page, 'Add a category').first().click();
    await fillFields(page, { 'Name in Arabic': 'عسل', 'Name in English': 'Honey' });
    await submitForm(page);
  },
};

it('takes a company from an empty database to its first remittance, through the screens', async () => {
  const { origin, runCommand, openPage } = await startDistribution(production);
  const [pin] = /\b\d{6}\b/.exec(
    runCommand('create-operator', '--phone', FOUNDER_PHONE, '--name', 'Arwa Saleh')
  );
  const officePage = await openPage(1280);
  await submitPhoneAndCode(officePage, FOUNDER_PHONE);
  await enterPin(officePage, pin);

  const page = await openPage();
  await submitPhoneAndCode(page, COLLEAGUE.phone);
  await completeRegistration(page, COLLEAGUE);
  await getBalances(page).waitFor();
  await pressButton(officePage, 'Back office');
  await pressButton(officePage.getByRole('navigation'), /^Identity/);
  await pressButton(officePage, /Huda Salem Omar/);
  await submitForm(officePage, 'Approve');

  for (const [title, completeStep] of Object.entries(SETUP_STEPS)) {
    await officePage.goto(`${origin}/app/admin`);
    await pressButton(officePage, new RegExp(`^${title}`));
    await completeStep(officePage);
  }
  await officePage.goto(`${origin}/app/admin`);
  await getText(officePage, 'Have a biller connected').waitFor();
  const completedTitles = new RegExp(Object.keys(SETUP_STEPS).join('|'));
  expect(await officePage.getByText(completedTitles).allTextContents()).toEqual([]);

  await pressButton(officePage.getByRole('navigation'), 'Cash desk');
  await submitDeposit(officePage, COLLEAGUE, '100000');
  await getButton(officePage, 'Done').waitFor();
  await page.reload();
  await startRemittance(page, RECEIVER, '50000');
  await pressButton(page, 'Send remittance');
  await enterPin(page, COLLEAGUE.pin);
  await pressButton(page, 'Done');

  await expect.poll(() => getBalances(page).innerText(), { timeout: 15_000 }).toContain('49,750');
  expect(() => runCommand('verify-ledger')).not.toThrow();
});
