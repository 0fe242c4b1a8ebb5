import {
  courierCashEndpoints,
  dispatchEndpoints,
  jobEndpoints,
} from '@qamariya/contracts/delivery';
import { calculateShare } from '@qamariya/contracts/money';
import { COMMISSION_BASIS_POINTS, orderEndpoints } from '@qamariya/contracts/orders';
import { refundEndpoints, refundQueue } from '@qamariya/contracts/refunds';
import { eq, sum } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ledgerEntries } from '#schema/ledger';
import {
  callWithId,
  createCourier,
  createDeliveryFixture,
  getBalance,
  getCourier,
  getMainBranch,
  getOrder,
  getStock,
  listLedgerErrors,
  listOpenExceptions,
  placeOrder,
  prepareOrder,
  resolveException,
  setDuty,
  setOrderStatus,
  setUpTestServer,
} from '#test';

const TERMS = { fee: 400, courierPay: 300 };
const PRICE = 10_000;
const UNIT_PROCEEDS = 9700;

const server = setUpTestServer();

function settleOrder(model, order) {
  model.escrow -= order.total;
  model.traderProceeds += order.items[0].qty * UNIT_PROCEEDS;
}

function releaseOrder(model, order) {
  model.stock += order.items[0].qty;
  if (order.payMethod !== 'wallet') return;
  model.escrow -= order.total;
  model.buyerBalance += order.total;
}

function collectCash({ model, order, courier }, amount) {
  model.cashInHand[courier.id] += amount;
  model.escrow += amount;
  if ((order.codCollected ?? 0) + amount === order.total) settleOrder(model, order);
}

/** Each action calls the API and, if the call is not refused, updates the expected `model`. */
const ACTIONS = {
  prepare: ({ trader, order }) => prepareOrder(trader, order),
  pickUp: ({ courier, order }) => setOrderStatus(courier, order, 'picked_up'),
  decline: ({ courier, order }) => callWithId(courier, jobEndpoints.decline, order),
  switchDuty: ({ otherCourier, flag }) => setDuty(otherCourier, flag),
  reassign: ({ operator, order, otherCourier }) =>
    callWithId(operator, dispatchEndpoints.assign, order, { courierId: otherCourier.id }),
  async deliver(step) {
    const { model, order, courier, flag, amount } = step;
    const { handoverCode, total } = order;
    const codCollected = flag ? total : total - amount;
    if (order.status === 'delivered' && !handoverCode) return ACTIONS.recordRest(step);

    await setOrderStatus(
      courier,
      order,
      'delivered',
      handoverCode ? { handoverCode } : { codCollected }
    );
    model.courierBalances[courier.id] += TERMS.courierPay;
    return handoverCode ? settleOrder(model, order) : collectCash(step, codCollected);
  },
  async recordRest(step) {
    await setOrderStatus(step.operator, step.order, 'delivered', {
      codCollected: step.order.total,
    });
    collectCash(step, step.order.total - step.order.codCollected);
  },
  async chargeShortfall(step) {
    const { model, operator, order, courier, flag } = step;
    const shortfall = order.total - order.codCollected;
    await resolveException(operator, order, flag ? 'charge_courier' : 'charge_company');
    collectCash(step, shortfall);
    if (!flag) model.cashInHand[courier.id] -= shortfall;
  },
  async cancel({ model, operator, order }) {
    await setOrderStatus(operator, order, 'cancelled');
    releaseOrder(model, order);
  },
  async returnParcel({ model, courier, trader, order }) {
    await callWithId(courier, jobEndpoints.reportAttempt, order, { reason: 'refused' });
    await setOrderStatus(trader, order, 'cancelled');
    releaseOrder(model, order);
  },
  async refundOneUnit({ model, refundedAmounts, buyer, trader, operator, order, flag }) {
    const refund = await callWithId(buyer, refundEndpoints.create, order, {
      items: [{ ...order.items[0], qty: 1 }],
      reason: 'Damaged',
    });
    if (flag)
      await callWithId(trader, refundEndpoints.agree, refund, { pinDigest: trader.pinDigest });
    else {
      await callWithId(trader, refundEndpoints.dispute, refund, { reason: 'It was intact' });
      await callWithId(operator, refundQueue.approve, refund);
    }
    const previousAmount = refundedAmounts[order.id] ?? 0;
    const amount = Math.min(PRICE, (order.codCollected ?? order.total) - previousAmount);
    refundedAmounts[order.id] = previousAmount + amount;
    model.buyerBalance += amount;
    model.traderProceeds -= amount - calculateShare(amount, COMMISSION_BASIS_POINTS);
  },
  async handInAtBranch({ model, operator, courier, amount }) {
    const branchId = (await getMainBranch(server)).id;
    await callWithId(operator, courierCashEndpoints.handInAtBranch, courier, {
      amount: amount * 20,
      branchId,
    });
    model.cashInHand[courier.id] -= amount * 20;
  },
  async handInFromWallet({ model, courier, amount }) {
    await courier.call(courierCashEndpoints.handInFromWallet, {
      body: { amount, pinDigest: courier.pinDigest },
    });
    model.cashInHand[courier.id] -= amount;
    model.courierBalances[courier.id] -= amount;
  },
};

/** A step without an action name takes its order one status further, so that runs reach deep states. */
function getNextAction({ status, codCollected, total }, { flag }) {
  if (flag && codCollected !== null && codCollected < total) return 'recordRest';
  return { placed: 'prepare', ready: 'pickUp', picked_up: 'deliver' }[status];
}

const stepArbitrary = fc.record({
  actionName: fc.oneof(fc.constant(undefined), fc.constantFrom(...Object.keys(ACTIONS))),
  slot: fc.nat(2),
  flag: fc.boolean(),
  amount: fc.integer({ min: 1, max: 500 }),
});

async function readState({ buyer, trader, product }, couriers) {
  const [{ escrow }] = await server.context.db
    .select({ escrow: sum(ledgerEntries.amount) })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.account, 'order_escrow'));
  const state = {
    stock: await getStock(trader, product),
    escrow: Number(escrow),
    buyerBalance: await getBalance(buyer),
    traderProceeds:
      (await getBalance(trader)) - (await trader.call(orderEndpoints.getDashboard)).debt,
    cashInHand: {},
    courierBalances: {},
  };
  for (const courier of couriers) {
    state.cashInHand[courier.id] = (await getCourier(courier)).cashInHand;
    state.courierBalances[courier.id] = await getBalance(courier);
  }
  return state;
}

/** Returns the name of the action if the server accepted it. */
async function runStep({ fixture, couriers, orders, refundedAmounts, model }, step) {
  const order = orders[step.slot] && (await getOrder(fixture.buyer, orders[step.slot]));
  const actionName = order && (step.actionName ?? getNextAction(order, step));
  if (!actionName) {
    const qty = 1 + (step.amount % 2);
    const payMethod = step.amount % 3 === 0 ? 'wallet' : 'cod';
    orders[step.slot] = await placeOrder(fixture.buyer, fixture.product, { qty, payMethod });
    const heldAmount = payMethod === 'wallet' ? qty * PRICE + TERMS.fee : 0;
    Object.assign(model, {
      stock: model.stock - qty,
      escrow: model.escrow + heldAmount,
      buyerBalance: model.buyerBalance - heldAmount,
    });
    return undefined;
  }

  if (actionName === 'chargeShortfall') {
    const exceptions = await listOpenExceptions(fixture.operator, order);
    if (exceptions.length === 0) return undefined;
  }

  const [courier, otherCourier] =
    order.courierId === couriers[1].id ? couriers.toReversed() : couriers;
  try {
    await ACTIONS[actionName]({
      ...fixture,
      ...step,
      model,
      refundedAmounts,
      order,
      courier,
      otherCourier,
    });
    return actionName;
  } catch (error) {
    if (error.status >= 400 && error.status < 500) return undefined;
    throw error;
  }
}

it('keeps stock, escrow, courier cash and trader proceeds exact under random actions', async () => {
  const acceptedActions = new Set();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 100, maxLength: 100 }),
    async (steps) => {
      const fixture = await createDeliveryFixture(server, TERMS);
      const couriers = [fixture.courier, await createCourier(server)];
      const model = await readState(fixture, couriers);
      const run = { fixture, couriers, orders: [], refundedAmounts: {}, model };
      for (const step of steps) acceptedActions.add(await runStep(run, step));

      expect(await readState(fixture, couriers)).toEqual(run.model);
      expect(await listLedgerErrors(server)).toEqual([]);
    }
  );

  await fc.assert(property, { seed: 5, numRuns: 8, unbiased: true, endOnFailure: true });
  expect(Object.keys(ACTIONS).filter((name) => !acceptedActions.has(name))).toEqual([]);
}, 180_000);
