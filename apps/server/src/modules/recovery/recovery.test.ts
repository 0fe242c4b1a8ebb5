import { identityEndpoints } from '@qamariya/contracts/identity';
import { deletionEndpoints, deletionQueue } from '@qamariya/contracts/privacy';
import { recoveryEndpoints, recoveryQueue } from '@qamariya/contracts/recovery';
import { beforeEach, describe, expect, it } from 'vitest';

import { resetOperatorPin } from '#modules/identity';
import {
  advanceClock,
  cancelRemittance,
  computePinDigest,
  createAccount,
  DAY_SECONDS,
  drawFace,
  drawVideo,
  findAccount,
  getBalance,
  getOperator,
  getRemittance,
  HOUR_SECONDS,
  readSms,
  receiveRemittance,
  sendRemittance,
  sendTransfer,
  setUpTestServer,
  signIn,
  startRecovery,
  submitRecovery,
} from '#test';

const server = setUpTestServer();
const newPin = '864200';
const newPinDigest = computePinDigest(newPin);
let account;
let operator;
let newPhone;
let lostAccount;

beforeEach(async () => {
  account = await createAccount(server, { balances: { YER: 1000 } });
  operator = await getOperator(server);
  newPhone = account.phone.replace('+96773', '+96771');
  lostAccount = { phone: account.phone, dob: '1994-05-14' };
});

async function listOpenCases() {
  return (await operator.call(recoveryQueue.list, { query: { q: account.phone } })).items;
}

async function decideCase(endpoint, body) {
  const [params] = await listOpenCases();
  await operator.call(endpoint, { params, body });
  await advanceClock(server, 60);
}

async function recoverAccount() {
  await submitRecovery(server, { phone: newPhone, newPin, lostAccount });
  await decideCase(recoveryQueue.approve);
}

describe('a pending recovery', () => {
  beforeEach(() => submitRecovery(server, { phone: newPhone, newPin, lostAccount }));

  it('leaves the current PIN and session working', async () => {
    await expect(sendTransfer(account, operator)).resolves.toMatchObject({ amount: 100 });
  });

  it("alerts the account's current number", async () => {
    expect((await readSms(server, account.phone))[0]).toContain('وصلنا طلب لاستعادة حسابك');
  });

  it('can be cancelled by the owner', async () => {
    await account.call(recoveryEndpoints.cancelPending, { body: { pinDigest: account.pinDigest } });
    expect(await listOpenCases()).toEqual([]);
  });

  it('sends the reason of a rejection to the requester', async () => {
    await decideCase(recoveryQueue.reject, { reason: 'Another face' });
    expect((await readSms(server, newPhone))[0]).toContain('Another face');
  });

  it('moves the account to the new number on approval', async () => {
    await decideCase(recoveryQueue.approve);
    const { call } = await signIn(server, { ...account, phone: newPhone, pinDigest: newPinDigest });
    expect(await call(identityEndpoints.getProfile)).toMatchObject({
      id: account.id,
      phone: newPhone,
    });
  });

  it('cannot be approved once the new number has an account', async () => {
    await createAccount(server, { phone: newPhone });
    await expect(decideCase(recoveryQueue.approve)).rejects.toMatchObject({ code: 'phone_taken' });
  });
});

describe('an approved PIN recovery', () => {
  const signInWithNewPin = () => signIn(server, { ...account, pinDigest: newPinDigest });

  beforeEach(async () => {
    await submitRecovery(server, { phone: account.phone, newPin });
    await decideCase(recoveryQueue.approve);
  });

  it('ends existing sessions', async () => {
    await expect(account.call(identityEndpoints.getProfile)).rejects.toMatchObject({ status: 401 });
  });

  it('invalidates the old PIN', async () => {
    await expect(signIn(server, account)).rejects.toMatchObject({ code: 'wrong_pin' });
  });

  it('holds debits', async () => {
    await expect(sendTransfer(await signInWithNewPin(), operator)).rejects.toMatchObject({
      code: 'debits_held',
      details: { hoursLeft: 24 },
    });
  });

  it('allows debits after 24 hours', async () => {
    await advanceClock(server, DAY_SECONDS);
    await expect(sendTransfer(await signInWithNewPin(), operator)).resolves.toMatchObject({
      amount: 100,
    });
  });
});

describe('starting a recovery', () => {
  async function uploadVideo({ token }) {
    return server.call(recoveryEndpoints.submitVideo, {
      body: { token },
      file: await drawVideo(await drawFace()),
    });
  }

  it('requires a code', async () => {
    const body = { phone: account.phone, code: '123456', newPinDigest };
    await expect(server.call(recoveryEndpoints.start, { body })).rejects.toMatchObject({
      code: 'code_expired',
    });
  });

  it.each([
    ['a wrong date of birth', { dob: '1990-01-01' }],
    ['an unknown number', { phone: '+967700000000' }],
  ])('gives one refusal for %s', async (_name, mismatch) => {
    const options = { phone: newPhone, newPin, lostAccount: { ...lostAccount, ...mismatch } };
    await expect(startRecovery(server, options)).rejects.toMatchObject({
      code: 'recovery_account_not_found',
    });
  });

  it('opens one case when the upload is repeated', async () => {
    const challenge = await startRecovery(server, { phone: account.phone, newPin });
    await uploadVideo(challenge);
    await uploadVideo(challenge);
    expect(await listOpenCases()).toHaveLength(1);
  });

  it('expires the challenge after an hour', async () => {
    const challenge = await startRecovery(server, { phone: account.phone, newPin });
    await advanceClock(server, HOUR_SECONDS);
    await expect(uploadVideo(challenge)).rejects.toMatchObject({ code: 'recovery_expired' });
  });
});

describe('resetOperatorPin', () => {
  it("replaces an operator's PIN", async () => {
    const credentials = {
      ...(await createAccount(server, { roles: ['operator'] })),
      pinDigest: newPinDigest,
    };
    await resetOperatorPin(server.context, credentials);
    await expect(signIn(server, credentials)).resolves.toMatchObject({ id: credentials.id });
  });

  it('refuses a customer', async () => {
    await expect(resetOperatorPin(server.context, account)).rejects.toThrow(
      'No operator has this phone'
    );
  });
});

describe('a remittance that waited for the lost number', () => {
  let remittance;

  beforeEach(async () => {
    const sender = await createAccount(server, { balances: { YER: 60_000 } });
    remittance = await sendRemittance(sender, { receiverPhone: account.phone });
    await recoverAccount();
  });

  it('is credited to the recovered account', async () => {
    const recoveredAccount = await findAccount(server, newPhone);
    await receiveRemittance(recoveredAccount, remittance);
    expect(await getBalance(recoveredAccount)).toBe(51_000);
  });

  it('is not credited to the next holder of that number', async () => {
    const nextHolder = await createAccount(server, { phone: account.phone });
    expect(await receiveRemittance(nextHolder, remittance)).toMatchObject({
      voucher: { reason: 'not_receiver' },
    });
  });
});

describe('a remittance that ended before the recovery', () => {
  async function readAfterRecovery(receiverPhone) {
    const sender = await createAccount(server, { balances: { YER: 60_000 } });
    const remittance = await sendRemittance(sender, { receiverPhone });
    await cancelRemittance(sender, remittance);
    await recoverAccount();
    return getRemittance(await findAccount(server, newPhone), remittance);
  }

  it('stays visible when it was sent to the lost number', async () => {
    expect(await readAfterRecovery(account.phone)).toMatchObject({ direction: 'received' });
  });

  it('is hidden when it was sent to a former holder of the new number', async () => {
    await expect(readAfterRecovery(newPhone)).rejects.toMatchObject({ status: 404 });
  });
});

describe('a new number with an unfinished registration', () => {
  let unfinishedAccount;

  beforeEach(async () => {
    unfinishedAccount = await signIn(server, { phone: newPhone, pinDigest: newPinDigest });
    await advanceClock(server, 60);
  });

  it('is taken by the recovered account', async () => {
    await recoverAccount();
    expect(await findAccount(server, newPhone)).toMatchObject({ id: account.id });
  });

  it('leaves a deletion request that an operator can complete', async () => {
    const params = await unfinishedAccount.call(deletionEndpoints.create, {
      body: { pinDigest: newPinDigest },
    });
    await recoverAccount();
    expect(await operator.call(deletionQueue.approve, { params })).toMatchObject({
      status: 'approved',
    });
  });
});
