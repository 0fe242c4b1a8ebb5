import { activityEndpoints } from '@qamariya/contracts/activity';
import { transferEndpoints } from '@qamariya/contracts/transfers';
import { beforeEach, describe, expect, it } from 'vitest';

import { setWalletsFrozen } from '#modules/ledger';
import { runTransaction } from '#platform';
import {
  countOutcomes,
  createAccount,
  getBalance,
  runConcurrently,
  sendTransfer,
  setUpTestServer,
} from '#test';

const server = setUpTestServer();
let sender;
let recipient;

beforeEach(async () => {
  sender = await createAccount(server, { fullName: 'Huda Omar', balances: { YER: 10_000 } });
  recipient = await createAccount(server, { fullName: 'Salem Nasser Ahmed' });
});

function freezeWallets(account) {
  return runTransaction(server.context, (tx) =>
    setWalletsFrozen(tx, { userId: account.id, frozen: true })
  );
}

describe('POST /transfers', () => {
  it('moves the amount without a fee', async () => {
    await sendTransfer(sender, recipient);
    expect([await getBalance(sender), await getBalance(recipient)]).toEqual([9900, 100]);
  });

  it('refuses an amount above the balance', async () => {
    await expect(sendTransfer(sender, recipient, { amount: 10_001 })).rejects.toMatchObject({
      code: 'insufficient_balance',
      message: 'Insufficient balance',
    });
  });

  it('refuses a transfer to oneself', async () => {
    await expect(sendTransfer(sender, sender)).rejects.toMatchObject({
      code: 'self_transfer',
    });
  });

  it('refuses an unknown number', async () => {
    await expect(sendTransfer(sender, { phone: '711000000' })).rejects.toMatchObject({
      code: 'recipient_not_found',
    });
  });

  it('refuses a frozen recipient', async () => {
    await freezeWallets(recipient);
    await expect(sendTransfer(sender, recipient)).rejects.toMatchObject({
      code: 'recipient_frozen',
    });
  });

  it('refuses a frozen sender', async () => {
    await freezeWallets(sender);
    await expect(sendTransfer(sender, recipient)).rejects.toMatchObject({ code: 'wallet_frozen' });
  });

  it('refuses an unverified sender', async () => {
    const unverified = await createAccount(server, { verified: false, balances: { YER: 5000 } });
    await expect(sendTransfer(unverified, recipient)).rejects.toMatchObject({
      code: 'verification_required',
    });
  });

  it('refuses a total that the user did not agree to', async () => {
    await expect(sendTransfer(sender, recipient, { expectedTotal: 90 })).rejects.toMatchObject({
      code: 'total_changed',
      details: { total: 100 },
    });
  });

  it('names the invalid field', async () => {
    await expect(sendTransfer(sender, recipient, { note: 'a\u0000' })).rejects.toMatchObject({
      status: 400,
      details: { fields: { note: expect.any(String) } },
    });
  });
});

describe('GET /transfers/:id', () => {
  it('masks the recipient for the sender', async () => {
    const { id } = await sendTransfer(sender, recipient);
    expect(await sender.call(transferEndpoints.get, { params: { id } })).toMatchObject({
      direction: 'sent',
      counterpartyName: 'Sal*** A***',
    });
  });

  it('hides the transfer from a third party', async () => {
    const { id } = await sendTransfer(sender, recipient);
    const thirdParty = await createAccount(server);
    await expect(thirdParty.call(transferEndpoints.get, { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('recipients', () => {
  it('rate limits look-ups', async () => {
    const lookups = runConcurrently(35, () =>
      sender.call(transferEndpoints.findRecipient, { body: { phone: recipient.phone } })
    );
    expect(await countOutcomes(lookups)).toEqual({ ok: 30, rate_limited: 5 });
  });

  it('lists a repeated recipient once', async () => {
    await sendTransfer(sender, recipient);
    await sendTransfer(sender, recipient);
    const { items } = await sender.call(transferEndpoints.listRecentRecipients);
    expect(items).toEqual([{ phone: recipient.phone, maskedName: 'Sal*** A***' }]);
  });
});

describe('activity', () => {
  it('shows the sender to the recipient', async () => {
    await sendTransfer(sender, recipient);
    const { items } = await recipient.call(activityEndpoints.list);
    expect(items).toMatchObject([
      { kind: 'transfer_received', amount: 100, counterparty: 'Huda Omar' },
    ]);
  });

  it('pages newest first without gaps', async () => {
    for (const amount of [1, 2, 3]) await sendTransfer(sender, recipient, { amount });
    const query = { type: 'transfer', limit: 2 };
    const firstPage = await sender.call(activityEndpoints.list, { query });
    const lastPage = await sender.call(activityEndpoints.list, {
      query: { ...query, cursor: firstPage.nextCursor },
    });
    expect([...firstPage.items, ...lastPage.items].map((item) => item.amount)).toEqual([
      -3, -2, -1,
    ]);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('filters by status', async () => {
    await sendTransfer(sender, recipient);
    const { items } = await sender.call(activityEndpoints.list, { query: { status: 'failed' } });
    expect(items).toEqual([]);
  });
});
