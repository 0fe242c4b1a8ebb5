import { recoveryQueue } from '@qamariya/contracts/recovery';
import { kycQueue } from '@qamariya/contracts/verification';
import sharp from 'sharp';

import {
  advanceClock,
  chooseFile,
  chooseNewPin,
  createAccount,
  drawFace,
  drawIdCard,
  drawVideo,
  enterPhoneAndCode,
  enterPin,
  expect,
  getBalances,
  getButton,
  getField,
  getOperator,
  getSheet,
  getText,
  pressButton,
  submitApplication,
  test,
} from '../browser';

const VIDEO_FILE = { name: 'selfie.webm', mimeType: 'video/webm' };

async function enterDetails(page, documentType) {
  await pressButton(page, 'Complete verification');
  await page.getByRole('radio', { name: documentType }).click();
  await getField(page, 'ID number').fill('٠١٠١-٠٢٨٤٤١٧');
  for (const name of [/Expiry date/, '2034', 'March', '2', 'Continue'])
    await pressButton(page, name);
  await getField(page, 'Address').fill('Hadda, behind the post office');
  await pressButton(page, 'Continue');
}

async function chooseVideo(page, seconds) {
  await chooseFile(
    page,
    'Choose from gallery',
    await drawVideo(await drawFace(), seconds),
    VIDEO_FILE
  );
  await pressButton(page, 'Send this video');
}

async function waitForPlayback(page) {
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
}

test('a user verifies with the camera across a restart, and an operator approves', async ({
  server,
  openApp,
}) => {
  const account = await createAccount(server, { verified: false });
  const page = await openApp({
    account,
    path: '/verification',
    cameraImage: await drawIdCard('77'),
  });
  await enterDetails(page, 'National ID');

  for (const question of ['The back of your ID', 'A photo of your face']) {
    await expect(getText(page, question)).toBeVisible();
    await waitForPlayback(page);
    await pressButton(page, 'Take photo');
    await expect(getText(page, 'Well lit')).toBeVisible();
    await pressButton(page, 'Use this photo');
  }
  await expect(getText(page, 'Say these digits')).toBeVisible();
  await page.reload();
  await pressButton(page, 'Continue where you stopped');
  for (const name of ['Start recording', 'Stop recording', 'Send this video', 'Send for review'])
    await pressButton(page, name);
  await expect(getText(page, 'We are reviewing your documents')).toBeVisible();

  const operatorPage = await openApp({
    account: await getOperator(server),
    path: `/admin/kyc?case=${account.id}`,
  });
  await expect(getText(operatorPage, '01010284417')).toBeVisible();
  await pressButton(operatorPage, 'Play: Selfie video');
  await waitForPlayback(operatorPage);
  await pressButton(operatorPage, 'Approve');
  await expect(getText(page, 'National ID, valid until March 2034')).toBeVisible();
});

test('going back opens the previous step, whose saved photo can be kept', async ({
  server,
  openApp,
}) => {
  const account = await createAccount(server, { verified: false });
  const page = await openApp({ account, path: '/verification' });
  await enterDetails(page, 'National ID');
  await expect(getText(page, 'The back of your ID')).toBeVisible();

  await pressButton(page, 'Back');
  await expect(getText(page, 'The front of your ID')).toBeVisible();
  await pressButton(page, 'Skip');
  await expect(getText(page, 'The back of your ID')).toBeVisible();
});

test('with the camera denied, a user verifies from the gallery and gets advice', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    account: await createAccount(server, { verified: false }),
    path: '/verification',
  });
  const idCard = await drawIdCard('77');
  await enterDetails(page, 'Passport');

  await expect(getText(page, 'The camera is not available')).toBeVisible();
  await chooseFile(page, 'Choose from gallery', await sharp(idCard).linear(0.2).toBuffer());
  await expect(getText(page, 'The photo is dark')).toBeVisible();
  await pressButton(page, 'Retake');
  await chooseFile(page, 'Choose from gallery', await drawFace());
  await pressButton(page, 'Use this photo');

  await expect(getText(page, 'Say these digits')).toBeVisible();
  await chooseVideo(page, 30);
  await expect(page.getByRole('alert')).toHaveText('The video must be 2 to 10 seconds long');
  await pressButton(page, 'Retake');
  await chooseVideo(page, 4);
  await pressButton(page, 'Send for review');
  await expect(getText(page, 'We are reviewing your documents')).toBeVisible();
});

test('a user redoes the one item that an operator asks for, over a dropped upload', async ({
  server,
  openApp,
}) => {
  const account = await createAccount(server, { verified: false });
  const operator = await getOperator(server);
  await submitApplication(account);
  const { details } = await operator.call(kycQueue.get, { params: account });

  const operatorPage = await openApp({ account: operator, path: `/admin/kyc?case=${account.id}` });
  await pressButton(operatorPage, 'Ask again for one item');
  await getSheet(operatorPage).getByRole('radio', { name: 'Back of the ID' }).click();
  await getField(operatorPage, 'Reason').fill('A corner is cut off');
  await pressButton(operatorPage, 'Send the request');
  await expect(getText(operatorPage, 'The applicant has been asked')).toBeVisible();

  const page = await openApp({ account, path: '/verification' });
  await expect(getText(page, 'A corner is cut off')).toBeVisible();
  await pressButton(page, 'Redo this item');
  await page.route('**/media/identity-photos', (route) => route.abort(), { times: 1 });
  await chooseFile(page, 'Choose from gallery', await drawIdCard('88'));
  for (const name of ['Upload again', 'Use this photo', 'Send for review'])
    await pressButton(page, name);
  await expect(getText(page, 'We are reviewing your documents')).toBeVisible();

  expect((await operator.call(kycQueue.get, { params: account })).details).toMatchObject({
    idPhotoRef: details.idPhotoRef,
    idBackRef: expect.not.stringContaining(details.idBackRef),
  });
});

test('a user recovers a forgotten PIN from the sign-in screen', async ({ server, openApp }) => {
  const account = await createAccount(server, { balances: { YER: 7000 } });
  const page = await openApp({ path: '/sign-in' });
  await enterPhoneAndCode(page, server, account.phone);
  await pressButton(page, 'Forgot your PIN?');
  await chooseNewPin(page, '97531');
  await chooseVideo(page, 4);
  await pressButton(page, 'Done');

  const operatorPage = await openApp({
    account: await getOperator(server),
    path: '/admin/recoveries',
  });
  await pressButton(operatorPage, /Forgotten PIN/);
  await pressButton(operatorPage, 'Play: New video');
  await waitForPlayback(operatorPage);
  await pressButton(operatorPage, 'Approve');
  await expect(getText(operatorPage, 'Nothing is waiting')).toBeVisible();
  await advanceClock(server, 60);

  await pressButton(page, 'Sign in or register');
  await enterPhoneAndCode(page, server, account.phone);
  await enterPin(page, '97531');
  await expect(getBalances(page)).toContainText('7,000 YER');
});

test('a user who lost their number asks to move the account', async ({ server, openApp }) => {
  const account = await createAccount(server);
  const page = await openApp({ path: '/recover' });
  await pressButton(page, /I lost my phone number/);
  await enterPhoneAndCode(page, server, '+967711998877');
  await chooseNewPin(page, '97531');
  await getField(page, 'Old phone number').fill(account.phone);
  for (const name of [/Date of birth/, '1994', 'May', '14', 'Continue'])
    await pressButton(page, name);
  await expect(getText(page, 'Say these digits')).toBeVisible();
  await page.reload();
  await chooseVideo(page, 4);
  await expect(getButton(page, 'Done')).toBeVisible();

  const { items } = await (await getOperator(server)).call(recoveryQueue.list);
  expect(items).toMatchObject([{ title: account.fullName, subtitle: 'Lost phone number' }]);
});
