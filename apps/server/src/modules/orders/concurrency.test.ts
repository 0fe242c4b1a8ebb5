import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  checkOut,
  countOutcomes,
  createAccount,
  createProduct,
  getBalance,
  getOrder,
  getStock,
  placeOrder,
  runConcurrently,
  setOrderStatus,
  setUpTestServer,
} from '#test';

const OPENING_BALANCE = 100_000;

const server = setUpTestServer();
let trader;

beforeAll(async () => {
  trader = await createAccount(server, { roles: ['trader'] });
});
afterEach(() => vi.restoreAllMocks());

const createBuyer = () => createAccount(server, { balances: { YER: OPENING_BALANCE } });
const createBuyers = (count) => Promise.all(runConcurrently(count, createBuyer));

describe('concurrent orders', () => {
  it(
    'makes two sales and no other debit when 50 buyers race for a stock of 2',
    { timeout: 120_000 },
    async () => {
      const product = await createProduct(trader, { price: 1000, stock: 2 });
      const buyers = await createBuyers(50);

      const outcomes = await countOutcomes(buyers.map((buyer) => placeOrder(buyer, product)));

      const balances = await Promise.all(buyers.map((buyer) => getBalance(buyer)));
      expect(outcomes).toEqual({ ok: 2, out_of_stock: 48 });
      expect(balances.filter((balance) => balance !== OPENING_BALANCE)).toEqual([99_000, 99_000]);
      expect(await getStock(trader, product)).toBe(0);
    }
  );

  it('does not deadlock when carts and cancellations cross', async () => {
    const otherTrader = await createAccount(server, { roles: ['trader'] });
    const products = [];
    for (const owner of [trader, otherTrader, trader, otherTrader])
      products.push(await createProduct(owner, { price: 10, stock: 100 }));
    const buyers = await createBuyers(8);
    // A deadlocked transaction is retried and succeeds, so only the log shows it.
    const logWarning = vi.spyOn(server.context.logger, 'warn');

    const outcomes = await countOutcomes(
      buyers.map(async (buyer, index) => {
        for (let round = 0; round < 5; round += 1) {
          const [order] = await checkOut(buyer, index % 2 ? products : products.toReversed());
          await setOrderStatus(buyer, order, 'cancelled');
        }
      })
    );

    expect(outcomes).toEqual({ ok: 8 });
    expect(logWarning).not.toHaveBeenCalled();
  });

  it('restocks and refunds once when an order is cancelled several times at once', async () => {
    const product = await createProduct(trader, { stock: 5 });
    const buyer = await createBuyer();
    const order = await placeOrder(buyer, product, { qty: 2 });

    const outcomes = await countOutcomes(
      [buyer, buyer, trader, trader].map((party) => setOrderStatus(party, order, 'cancelled'))
    );

    expect(outcomes).toEqual({ ok: 1, invalid_transition: 3 });
    expect([await getStock(trader, product), await getBalance(buyer)]).toEqual([
      5,
      OPENING_BALANCE,
    ]);
  });

  it('lets either the acceptance or the cancellation win', async () => {
    const buyer = await createBuyer();
    const order = await placeOrder(buyer, await createProduct(trader, { price: 1000 }));

    const outcomes = await countOutcomes([
      setOrderStatus(trader, order, 'accepted'),
      setOrderStatus(buyer, order, 'cancelled'),
    ]);

    const { status } = await getOrder(buyer, order);
    expect(outcomes).toEqual({ ok: 1, invalid_transition: 1 });
    expect(await getBalance(buyer)).toBe({ accepted: 99_000, cancelled: OPENING_BALANCE }[status]);
  });

  it('holds the limit of 10 open cash orders', async () => {
    const product = await createProduct(trader, { stock: 50 });
    const buyer = await createBuyer();
    const checkouts = runConcurrently(14, () => placeOrder(buyer, product, { payMethod: 'cod' }));
    expect(await countOutcomes(checkouts)).toEqual({ ok: 10, too_many_cash_orders: 4 });
  });
});
