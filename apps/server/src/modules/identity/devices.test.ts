import { randomUUID } from 'node:crypto';

import { consentEndpoints, deviceEndpoints, identityEndpoints } from '@qamariya/contracts/identity';
import { noticeEndpoints } from '@qamariya/contracts/notices';
import { beforeEach, describe, expect, it } from 'vitest';

import { advanceClock, createAccount, DAY_SECONDS, readSms, setUpTestServer, signIn } from '#test';

const server = setUpTestServer();
const device = {
  installationId: randomUUID(),
  model: 'Pixel 8',
  system: 'Android 15',
  appVersion: '1.0.0',
};
let account;

beforeEach(async () => {
  account = await createAccount(server);
});

async function countAlerts(phone = account.phone) {
  return (await readSms(server, phone)).filter((text) => /new device|جهاز جديد/.test(text)).length;
}

async function signInAfterResendDelay(signInDevice) {
  await advanceClock(server, 60);
  return signIn(server, account, signInDevice);
}

async function signOutNewestDevice() {
  const { items } = await account.call(deviceEndpoints.list);
  await account.call(deviceEndpoints.signOut, { params: items[0] });
}

describe('devices', () => {
  it('lists each device and marks the current one', async () => {
    const { items } = await (await signIn(server, account, device)).call(deviceEndpoints.list);
    expect(items).toMatchObject([
      { model: 'Pixel 8', system: 'Android 15', isCurrent: true, isSignedIn: true },
      { isCurrent: false, isSignedIn: true },
    ]);
  });

  it('sends an SMS only for the first sign-in of a device', async () => {
    await signIn(server, account, device);
    await signInAfterResendDelay(device);
    expect(await countAlerts()).toBe(1);
  });

  it('sends a notice that names a new device', async () => {
    await signIn(server, account, device);
    const { items } = await account.call(noticeEndpoints.list);
    expect(items[0]).toMatchObject({
      text: expect.stringContaining('Pixel 8'),
      path: '/my-data/devices',
    });
  });

  it('sends no alert for the device that opens the account', async () => {
    await signIn(server, { ...account, phone: '+967711556677' }, device);
    expect(await countAlerts('+967711556677')).toBe(0);
  });

  it('alerts on every sign-in of a client that does not describe itself', async () => {
    await signIn(server, account);
    await signInAfterResendDelay();
    expect(await countAlerts()).toBe(2);
  });

  it('ends the session of a device that is signed out', async () => {
    const otherSession = await signIn(server, account, device);
    await signOutNewestDevice();
    await expect(otherSession.call(identityEndpoints.getProfile)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('alerts again when a signed-out device returns', async () => {
    await signIn(server, account, device);
    await signOutNewestDevice();
    await signInAfterResendDelay(device);
    expect(await countAlerts()).toBe(2);
  });

  it('hides a device from another user', async () => {
    const { items } = await account.call(deviceEndpoints.list);
    const otherAccount = await createAccount(server);
    await expect(
      otherAccount.call(deviceEndpoints.signOut, { params: items[0] })
    ).rejects.toMatchObject({ status: 404 });
  });

  it('expires a session after 90 days', async () => {
    await advanceClock(server, 90 * DAY_SECONDS);
    await expect(account.call(identityEndpoints.getProfile)).rejects.toMatchObject({ status: 401 });
  });
});

describe('consent', () => {
  it('records each version of the privacy notice once', async () => {
    await signIn(server, account, device);
    await signInAfterResendDelay(device);
    const { items } = await account.call(consentEndpoints.list);
    expect(items).toMatchObject([{ kind: 'privacyNotice', isGranted: true, noticeVersion: 1 }]);
  });

  it('records only the switch that changed', async () => {
    await account.call(identityEndpoints.updateProfile, {
      body: { crashReports: false, adMeasurement: true },
    });
    const { items } = await account.call(consentEndpoints.list);
    expect(items).toMatchObject([{ kind: 'crashReports', isGranted: false }]);
  });
});
