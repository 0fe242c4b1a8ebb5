import { activityEndpoints } from '@qamariya/contracts/activity';
import { remittanceEndpoints } from '@qamariya/contracts/remittances';
import { beforeEach, describe, expect, it } from 'vitest';

import { setWalletsFrozen } from '#modules/ledger';
import { runTransaction } from '#platform';
import {
  advanceClock,
  cancelRemittance,
  countOutcomes,
  createAccount,
  DAY_SECONDS,
  getBalance,
  getOperator,
  getRemittance,
  HOUR_SECONDS,
  listRemittanceNotices,
  receiveRemittance,
  runConcurrently,
  sendRemittance,
  setUpTestServer,
  sumRemittanceEntries,
} from '#test';

import { personalData } from './personal-data';

const server = setUpTestServer();
let sender;
let receiver;
let remittance;

beforeEach(async () => {
  sender = await createAccount(server, {
    fullName: 'أحمد عبد الله سالم العمري',
    balances: { YER: 900_000 },
  });
  receiver = await createAccount(server, { fullName: 'Fatima Ali Hassan', verified: false });
  remittance = await sendRemittance(sender, { receiverPhone: receiver.phone });
});

describe('the receiver', () => {
  it('is credited the amount', async () => {
    expect(await receiveRemittance(receiver, remittance)).toMatchObject({ status: 'paid' });
    expect(await getBalance(receiver)).toBe(50_000);
  });

  it('is told "Already paid" the second time', async () => {
    await receiveRemittance(receiver, remittance);
    await expect(receiveRemittance(receiver, remittance)).rejects.toMatchObject({
      message: 'Already paid',
    });
  });

  it.each(['احمد عبدالله بن سالم العمرى', 'احمد العمري'])(
    'may type the sender as %s',
    async (senderName) => {
      expect(await receiveRemittance(receiver, remittance, { senderName })).toMatchObject({
        status: 'paid',
      });
    }
  );

  it.each(['أحمد', 'سالم العمري', 'أحمد العمري سالم'])(
    'is told that %s is the wrong name',
    async (senderName) => {
      await expect(receiveRemittance(receiver, remittance, { senderName })).rejects.toMatchObject({
        code: 'sender_name_mismatch',
      });
    }
  );

  it('may type the code in lower case, with a dash and Arabic digits', async () => {
    const typedCode = remittance.trackingCode
      .toLowerCase()
      .replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    const trackingCode = `${typedCode.slice(0, 5)}-${typedCode.slice(5)}`;
    expect(await receiveRemittance(receiver, remittance, { trackingCode })).toMatchObject({
      status: 'paid',
    });
  });

  it('may choose a cash voucher', async () => {
    expect(await receiveRemittance(receiver, remittance, { payout: 'cash' })).toMatchObject({
      status: 'available',
      voucher: { reason: 'requested' },
    });
  });

  it('sees it waiting, with the sender masked', async () => {
    const { items } = await receiver.call(remittanceEndpoints.listIncoming);
    expect(items).toMatchObject([
      { trackingCode: remittance.trackingCode, senderName: 'أحم*** ع***' },
    ]);
  });

  it('finds it in activity once collected', async () => {
    await receiveRemittance(receiver, remittance);
    const { items } = await receiver.call(activityEndpoints.list);
    expect(items).toMatchObject([
      { kind: 'remittance_received', amount: 50_000, counterparty: sender.fullName },
    ]);
  });

  it('cannot credit a frozen wallet', async () => {
    await runTransaction(server.context, (tx) =>
      setWalletsFrozen(tx, { userId: receiver.id, frozen: true })
    );
    await expect(receiveRemittance(receiver, remittance)).rejects.toMatchObject({
      code: 'wallet_frozen',
    });
  });

  it('is not affected by a frozen wallet in another currency', async () => {
    await runTransaction(server.context, (tx) =>
      setWalletsFrozen(tx, { userId: receiver.id, frozen: true, currencies: ['USD'] })
    );
    expect(await receiveRemittance(receiver, remittance)).toMatchObject({ status: 'paid' });
  });
});

describe('another account', () => {
  let other;

  beforeEach(async () => {
    other = await createAccount(server, { fullName: 'Nabil Qasim' });
  });

  it('gets only a voucher, with no phone number', async () => {
    expect(await receiveRemittance(other, remittance)).toEqual({
      id: remittance.id,
      status: 'available',
      amount: 50_000,
      currency: 'YER',
      voucher: {
        trackingCode: remittance.trackingCode,
        receiverName: 'Fatima Ali Hassan',
        reason: 'not_receiver',
      },
    });
  });

  it('is credited when the number has no account', async () => {
    await receiveRemittance(other, await sendRemittance(sender));
    expect(await getBalance(other)).toBe(50_000);
  });

  it('is named to the sender after collecting', async () => {
    const unaddressed = await sendRemittance(sender);
    await receiveRemittance(other, unaddressed);
    expect(await listRemittanceNotices(server, sender)).toEqual([
      expect.stringContaining('Nabil Qasim'),
    ]);
    expect(await getRemittance(sender, unaddressed)).toMatchObject({
      collectorName: 'Nabil Qasim',
    });
  });

  it.each([
    ['a wrong code', { trackingCode: 'AAAAAAAAAA' }],
    ['a malformed code', { trackingCode: '0O1I' }],
    ['a wrong name', { senderName: 'محمد علي' }],
    ['a shortened name', { senderName: 'أحمد العمري' }],
  ])('is told "Code not found" for %s', async (_description, fields) => {
    await expect(receiveRemittance(other, remittance, fields)).rejects.toMatchObject({
      message: 'Code not found',
    });
  });

  it('cannot read the remittance', async () => {
    await expect(getRemittance(other, remittance)).rejects.toMatchObject({ status: 404 });
  });

  it('has 10 of 30 concurrent guesses judged', async () => {
    const guesses = runConcurrently(30, (index) =>
      receiveRemittance(other, remittance, { trackingCode: `GUESS${index}` })
    );
    expect(await countOutcomes(guesses)).toEqual({ code_not_found: 10, rate_limited: 20 });
  });

  it('is refused a right guess until the limit expires', async () => {
    await countOutcomes(
      runConcurrently(10, () => receiveRemittance(other, remittance, { senderName: 'محمد علي' }))
    );
    await expect(receiveRemittance(other, remittance)).rejects.toMatchObject({
      code: 'rate_limited',
    });
    await advanceClock(server, HOUR_SECONDS);
    expect(await receiveRemittance(other, remittance)).toHaveProperty('voucher');
  });
});

it('credits no operator with a remittance sent to another number', async () => {
  const reply = await receiveRemittance(await getOperator(server), await sendRemittance(sender));
  expect(reply.voucher.reason).toBe('not_receiver');
});

it('pays once when receiving races cancelling', async () => {
  for (let round = 0; round < 20; round += 1) {
    const contested = await sendRemittance(sender, { receiverPhone: receiver.phone, amount: 1000 });
    const calls = [
      () => receiveRemittance(receiver, contested),
      () => cancelRemittance(sender, contested),
    ];
    const outcomes = await countOutcomes(
      runConcurrently(4, (index) => calls[(index + round) % 2]())
    );

    expect(outcomes.ok).toBe(1);
    expect(await sumRemittanceEntries(server, contested)).not.toHaveProperty('remittances_payable');
  }
});

describe('the daily limit of an unverified receiver', () => {
  async function receiveAmount(amount) {
    return receiveRemittance(
      receiver,
      await sendRemittance(sender, { receiverPhone: receiver.phone, amount })
    );
  }

  it('allows exactly 500,000 YER', async () => {
    await receiveAmount(450_000);
    expect(await receiveRemittance(receiver, remittance)).toMatchObject({ status: 'paid' });
  });

  it('refuses one rial more', async () => {
    await receiveAmount(450_001);
    await expect(receiveRemittance(receiver, remittance)).rejects.toMatchObject({
      code: 'daily_limit_exceeded',
      details: { remaining: 49_999 },
    });
  });

  it('counts dollars at the current rate', async () => {
    const dollarSender = await createAccount(server, { balances: { USD: 160_000 } });
    const dollars = await sendRemittance(dollarSender, {
      receiverPhone: receiver.phone,
      amount: 150_000,
      currency: 'USD',
    });
    await expect(receiveRemittance(receiver, dollars)).rejects.toMatchObject({
      code: 'daily_limit_exceeded',
    });
  });

  it('starts again the next day', async () => {
    await receiveAmount(500_000);
    await advanceClock(server, DAY_SECONDS);
    expect(await receiveRemittance(receiver, remittance)).toMatchObject({ status: 'paid' });
  });
});

describe('closing an account', () => {
  const eraseAccount = (account) =>
    runTransaction(server.context, (tx) => personalData.eraseData(tx, account));

  it('is blocked on both sides by an open remittance', async () => {
    for (const account of [sender, receiver]) {
      const blockers = await runTransaction(server.context, (tx) =>
        personalData.listClosureBlockers(tx, account)
      );
      expect(blockers).toMatchObject([{ path: `/remittances/${remittance.id}` }]);
    }
  });

  it('removes the receiver from the receipt of the sender', async () => {
    await receiveRemittance(receiver, remittance);
    await eraseAccount(receiver);
    expect(await getRemittance(sender, remittance)).toMatchObject({
      receiverName: 'Closed account',
      receiverPhone: null,
    });
  });

  it('removes the sender from the receipt of the receiver', async () => {
    await receiveRemittance(receiver, remittance);
    await eraseAccount(sender);
    expect(await getRemittance(receiver, remittance)).toMatchObject({
      senderName: 'Closed account',
    });
  });
});
