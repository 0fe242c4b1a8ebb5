import { identityEndpoints } from '@qamariya/contracts/identity';
import { ledgerEndpoints } from '@qamariya/contracts/ledger';
import { describe, expect, it } from 'vitest';

import {
  advanceClock,
  computePinDigest,
  countOutcomes,
  createAccount,
  createApiClient,
  readSignInCode,
  runConcurrently,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();

async function requestCode(phone) {
  await server.call(identityEndpoints.requestOtp, { body: { phone } });
  return readSignInCode(server, phone);
}

function verifyCode({ phone, pinDigest }, code) {
  return server.call(identityEndpoints.verify, { body: { phone, code, pinDigest } });
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('sign-in', () => {
  it('creates an unverified account with three empty wallets for a new number', async () => {
    const credentials = { phone: '+967711223344', pinDigest: computePinDigest('135790') };
    const { token, user } = await verifyCode(credentials, await requestCode(credentials.phone));
    const { items } = await createApiClient(server.url, token)(ledgerEndpoints.listWallets);

    expect(user).toMatchObject({ kycStatus: 'pending_kyc', country: 'YE' });
    expect(items.map(({ currency, balance }) => [currency, balance])).toEqual([
      ['YER', 0],
      ['USD', 0],
      ['SAR', 0],
    ]);
  });

  it('accepts a code once', async () => {
    const account = await createAccount(server);
    const code = await requestCode(account.phone);
    expect(await countOutcomes(runConcurrently(3, () => verifyCode(account, code)))).toEqual({
      ok: 1,
      code_expired: 2,
    });
  });

  it('expires a code after five minutes', async () => {
    const account = await createAccount(server);
    const code = await requestCode(account.phone);
    await advanceClock(server, 300);
    await expect(verifyCode(account, code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('evaluates five wrong codes', async () => {
    const account = await createAccount(server);
    const code = await requestCode(account.phone);
    expect(
      await countOutcomes(runConcurrently(20, () => verifyCode(account, getIncorrectCode(code))))
    ).toEqual({ wrong_code: 5, code_expired: 15 });
  });

  it('refuses a resend within 60 seconds', async () => {
    await requestCode('+967711000001');
    await expect(requestCode('+967711000001')).rejects.toMatchObject({ status: 429 });
  });

  it('keeps the code valid after a wrong PIN', async () => {
    const account = await createAccount(server);
    const code = await requestCode(account.phone);
    await expect(
      verifyCode({ ...account, pinDigest: computePinDigest('0000') }, code)
    ).rejects.toMatchObject({ code: 'wrong_pin' });
    await expect(verifyCode(account, code)).resolves.toHaveProperty('token');
  });
});

describe('sessions', () => {
  it('ends the session on sign-out', async () => {
    const account = await createAccount(server);
    await account.call(identityEndpoints.signOut);
    await expect(account.call(identityEndpoints.getProfile)).rejects.toMatchObject({ status: 401 });
  });

  it('ends other sessions on a PIN change', async () => {
    const account = await createAccount(server);
    const { token } = await verifyCode(account, await requestCode(account.phone));
    await account.call(identityEndpoints.changePin, {
      body: { pinDigest: account.pinDigest, newPinDigest: computePinDigest('97531') },
    });
    await expect(
      createApiClient(server.url, token)(identityEndpoints.getProfile)
    ).rejects.toMatchObject({ status: 401 });
  });

  it('refuses the old PIN after a PIN change', async () => {
    const account = await createAccount(server);
    const body = { pinDigest: account.pinDigest, newPinDigest: computePinDigest('97531') };
    await account.call(identityEndpoints.changePin, { body });
    await expect(account.call(identityEndpoints.changePin, { body })).rejects.toMatchObject({
      code: 'wrong_pin',
    });
  });
});
