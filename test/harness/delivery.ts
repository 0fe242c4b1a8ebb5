import { coverageEndpoints } from '@qamariya/contracts/coverage';
import {
  courierEndpoints,
  exceptionEndpoints,
  exceptionQueue,
  jobEndpoints,
  trackingEndpoints,
} from '@qamariya/contracts/delivery';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { sql } from 'drizzle-orm';

import { createAccount, getOperator } from '../../dev/server/accounts';
import { drawIdCard } from '../../dev/server/pictures';
import { createProduct } from './catalog';
import { placeOrder, prepareOrder, setOrderStatus } from './orders';

export function createCourier(server, options = {}) {
  return createAccount(server, { fullName: 'Nabil Qasim Ali', roles: ['courier'], ...options });
}

/** Takes earlier tests' couriers off duty and cancels their jobs, because dispatch is global. */
async function resetDispatch(server, operator) {
  await server.context.db.execute(sql`update couriers set on_duty = false`);
  const { rows } = await server.context.db.execute(
    sql`select id from orders where status in ('ready', 'picked_up')`
  );
  for (const order of rows) await setOrderStatus(operator, order, 'cancelled');
}

/** Creates the four roles and a product of 10,000 YER. The courier is the only one on duty. */
export async function createDeliveryFixture(server, { fee = 0, courierPay = 0 } = {}) {
  const operator = await getOperator(server);
  await resetDispatch(server, operator);
  const [buyer, trader, courier] = await Promise.all([
    createAccount(server, { fullName: 'Huda Salem Omar', balances: { YER: 900_000 } }),
    createAccount(server, { fullName: 'Omar Saeed Ali', roles: ['trader'] }),
    createCourier(server),
    operator.call(coverageEndpoints.save, {
      body: { origin: 'YE-SA', destinations: ['YE-SA'], fee, courierPay },
    }),
  ]);
  const product = await createProduct(trader, { price: 10_000, stock: 100 });

  /** Returns the order as the buyer placed it, so a wallet order has its `handoverCode`. */
  async function createReadyOrder(payMethod = 'cod', overrides = {}) {
    const order = await placeOrder(buyer, product, { payMethod, ...overrides });
    const { courierId } = await prepareOrder(trader, order);
    return { ...order, courierId };
  }

  async function createPickedUpOrder(payMethod, overrides) {
    const order = await createReadyOrder(payMethod, overrides);
    await setOrderStatus(courier, order, 'picked_up');
    return order;
  }

  async function createDeliveredCashOrder(codCollected) {
    const order = await createPickedUpOrder();
    return setOrderStatus(courier, order, 'delivered', {
      codCollected: codCollected ?? order.total,
    });
  }

  return {
    operator,
    buyer,
    trader,
    courier,
    product,
    createReadyOrder,
    createPickedUpOrder,
    createDeliveredCashOrder,
  };
}

/** Calls an endpoint whose `:id` is the id of `record`. */
export function callWithId(account, endpoint, record, body, options = {}) {
  return account.call(endpoint, { params: { id: record.id }, body, ...options });
}

export function setDuty(courier, onDuty) {
  return courier.call(courierEndpoints.update, { body: { onDuty } });
}

export async function getCourier(account) {
  return (await account.call(courierEndpoints.getProfile)).courier;
}

export async function listJobs(courier) {
  return (await courier.call(jobEndpoints.list, { query: { limit: 100 } })).items;
}

export function getTracking(account, order) {
  return callWithId(account, trackingEndpoints.get, order);
}

export async function submitProofPhoto(courier, order) {
  const photo = await courier.call(mediaEndpoints.uploadDocument, { file: await drawIdCard('1') });
  return callWithId(courier, jobEndpoints.submitProof, order, { photoRef: photo.id });
}

export async function listOpenExceptions(operator, order) {
  const { items } = await operator.call(exceptionQueue.list, {
    query: { q: String(order.number) },
  });
  return Promise.all(items.map((item) => callWithId(operator, exceptionQueue.get, item)));
}

export async function resolveException(operator, order, resolution) {
  const [exception] = await listOpenExceptions(operator, order);
  return callWithId(operator, exceptionEndpoints.resolve, exception, {
    resolution,
    reason: 'Checked by phone',
  });
}
