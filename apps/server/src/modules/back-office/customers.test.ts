import { customerEndpoints } from '@qamariya/contracts/customers';
import { noticeEndpoints } from '@qamariya/contracts/notices';
import { remittanceEndpoints } from '@qamariya/contracts/remittances';
import { formatTrackingCode } from '@qamariya/contracts/text';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createAccount, getBalance, getOperator, sendTransfer, setUpTestServer } from '#test';

const server = setUpTestServer();
let operator;
let customer;
let params;

beforeAll(async () => {
  operator = await getOperator(server);
});

beforeEach(async () => {
  customer = await createAccount(server, { balances: { YER: 10_000 } });
  params = { id: customer.id };
});

async function searchCustomers(query) {
  return (await operator.call(customerEndpoints.list, { query })).items;
}

function setFrozen(frozen, { id } = customer) {
  return operator.call(customerEndpoints.setFrozen, {
    params: { id },
    body: { frozen, reason: 'Phone reported stolen' },
  });
}

describe('GET /admin/customers', () => {
  let expectedCustomer;

  beforeAll(async () => {
    expectedCustomer = await createAccount(server, {
      phone: '+967711234567',
      fullName: 'فاطمة أحمد عبد الله',
    });
  });

  it.each([
    'فاطمه احمد',
    'فاطمة عبدالله',
    'احمد عبدالله',
    '٧١١ ٢٣٤ ٥٦٧',
    '+967711234567',
    '0711234567',
  ])('finds a customer by "%s"', async (q) => {
    expect(await searchCustomers({ q })).toMatchObject([{ id: expectedCustomer.id }]);
  });

  it('finds both parties of a remittance by its tracking code as typed', async () => {
    const { trackingCode } = await customer.call(remittanceEndpoints.create, {
      body: {
        channel: 'own',
        country: 'YE',
        receiverName: expectedCustomer.fullName,
        receiverPhone: expectedCustomer.phone,
        amount: 1000,
        currency: 'YER',
        purpose: 'family_support',
        pinDigest: customer.pinDigest,
      },
    });
    expect(
      await searchCustomers({ q: formatTrackingCode(trackingCode).toLowerCase() })
    ).toMatchObject([
      { id: expectedCustomer.id, remittanceParty: 'receiver' },
      { id: customer.id, remittanceParty: 'sender' },
    ]);
  });

  it('filters by role', async () => {
    expect(await searchCustomers({ role: 'operator' })).toMatchObject([{ id: operator.id }]);
  });
});

describe('the record of a customer', () => {
  it('shows the balances', async () => {
    const { wallets } = await operator.call(customerEndpoints.get, { params });
    expect(wallets.map((wallet) => wallet.balance)).toEqual([10_000, 0, 0]);
  });

  it('shows the activity from the customer’s side', async () => {
    await sendTransfer(customer, operator);
    const { items } = await operator.call(customerEndpoints.listActivity, { params });
    expect(items[0]).toMatchObject({ kind: 'transfer_sent', amount: -100 });
  });

  it('shows the customer’s devices', async () => {
    const { items } = await operator.call(customerEndpoints.listDevices, { params });
    expect(items).toMatchObject([{ isSignedIn: true, isCurrent: false }]);
  });
});

describe('a freeze', () => {
  it('blocks debits', async () => {
    await setFrozen(true);
    await expect(sendTransfer(customer, operator)).rejects.toMatchObject({ code: 'wallet_frozen' });
  });

  it('can be lifted', async () => {
    await setFrozen(true);
    await setFrozen(false);
    await sendTransfer(customer, operator);
    expect(await getBalance(customer)).toBe(9900);
  });

  it('shows its reason to operators', async () => {
    await setFrozen(true);
    const { freezeReason } = await operator.call(customerEndpoints.get, { params });
    expect(freezeReason).toBe('Phone reported stolen');
  });

  it('sends its reason to the customer once, even when repeated', async () => {
    await Promise.all([setFrozen(true), setFrozen(true)]);
    const { items } = await customer.call(noticeEndpoints.list);
    expect(items.filter((notice) => notice.kind === 'security')).toMatchObject([
      { text: 'Your wallets are frozen: Phone reported stolen' },
    ]);
  });

  it('cannot be lifted by the operator it applies to', async () => {
    await expect(setFrozen(false, operator)).rejects.toMatchObject({ code: 'own_case' });
  });
});
