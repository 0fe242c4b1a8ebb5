import { productEndpoints } from '@qamariya/contracts/catalog';
import { jobEndpoints } from '@qamariya/contracts/delivery';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { orderEndpoints } from '@qamariya/contracts/orders';
import { refundEndpoints, refundQueue } from '@qamariya/contracts/refunds';

import { createSampleOrder } from '../../dev/server/sample-data/order-steps';
import { createAccount, drawPicture, getText, pressButton } from '../browser';
import { buildCartLine, restoreCart } from '../browser/cart';
import { requestRefund } from '../harness/orders';
import { defineScreen } from './capture';

const createBuyer = ({ server }) => createAccount(server);

/** Fills the cart with one product for each entry of `lineOverrides`. */
async function fillCart({ server, page }, lineOverrides = [{ qty: 2 }, {}]) {
  const { items } = await server.call(productEndpoints.list, {
    query: { availability: 'in_stock', limit: lineOverrides.length },
  });
  const products = await Promise.all(
    items.map(({ id }) => server.call(productEndpoints.get, { params: { id } }))
  );
  await restoreCart(
    page,
    products.map((product, index) => buildCartLine(product, lineOverrides[index]))
  );
}

function getOrderPath(matchesOrder) {
  return async ({ people }) => {
    const { items } = await people.regular.call(orderEndpoints.list, { query: { limit: 100 } });
    return `/orders/${items.findLast(matchesOrder).id}`;
  };
}

function getRefundPath(status) {
  return async ({ people }) => {
    const { items } = await people.trader.call(refundEndpoints.listOpenForShop);
    return `/orders/${items.find((refund) => refund.status === status).orderId}`;
  };
}

function createDeliveredOrder({ server, people: { regular: buyer, trader, courier } }) {
  const sample = {
    ageHours: 3,
    status: 'delivered',
    payMethod: 'wallet',
    quantities: { 3: 2, 5: 1 },
  };
  return createSampleOrder(server, { ...sample, buyer, trader, courier });
}

function scrollToText(english, arabic) {
  return ({ page, selectText }) =>
    getText(page, selectText(english, arabic)).evaluate((element) => element.scrollIntoView());
}

defineScreen('cart-empty', { path: '/cart' });
defineScreen('cart', { as: 'regular', path: '/cart', prepare: fillCart });
defineScreen('cart-changed', {
  path: '/cart',
  prepare: (sample) => fillCart(sample, [{ price: 1500 }, { qty: 999 }]),
});
defineScreen('checkout', { as: 'regular', path: '/checkout', prepare: fillCart });
defineScreen('checkout-first-order', { as: createBuyer, path: '/checkout', prepare: fillCart });
defineScreen('address-form', {
  as: 'regular',
  path: '/addresses',
  async prepare({ page, selectText }) {
    await pressButton(page, selectText('Add an address', 'إضافة عنوان'));
    await pressButton(page, selectText('Save address', 'حفظ العنوان'));
  },
});
defineScreen('order-ready', {
  as: 'regular',
  path: getOrderPath(({ status }) => status === 'ready'),
});
defineScreen('order-declined', {
  as: 'regular',
  path: getOrderPath(({ cancelCause }) => cancelCause === 'trader'),
});
defineScreen('order-new-for-trader', {
  as: 'trader',
  path: getOrderPath(({ status }) => status === 'placed'),
});
defineScreen('order-for-operator', {
  as: 'operator',
  path: getOrderPath(({ status }) => status === 'placed'),
});
defineScreen('order-refund-photo', {
  as: 'regular',
  async path(sample) {
    const order = await createDeliveredOrder(sample);
    const photo = await sample.account.call(mediaEndpoints.uploadDocument, {
      file: await drawPicture('package', { background: '#F3E9DA' }),
    });
    await requestRefund(sample.account, order, { photos: [photo.id] });
    return `/orders/${order.id}`;
  },
  prepare: ({ page, selectText }) => pressButton(page, selectText('Photo 1', /الصورة/)),
});
defineScreen('order-refund-disputed', { as: 'regular', path: getRefundPath('disputed') });
defineScreen('order-refund-for-trader', { as: 'trader', path: getRefundPath('requested') });
defineScreen('shop-dashboard-products', {
  as: 'trader',
  path: '/shop',
  prepare: scrollToText('Refund requests', 'طلبات الاسترداد'),
});
defineScreen('admin-refunds', {
  as: 'operator',
  wide: true,
  path: async ({ account }) =>
    `/admin/refunds?case=${(await account.call(refundQueue.list)).items[0].id}`,
});
defineScreen('order-delivered', {
  as: 'regular',
  path: async (sample) => `/orders/${(await createDeliveredOrder(sample)).id}`,
});
defineScreen('refund-request', {
  as: 'regular',
  path: async (sample) => `/refunds/new?orderId=${(await createDeliveredOrder(sample)).id}`,
});
defineScreen('refund-request-short-cash', {
  as: 'regular',
  async path({ server, people: { regular: buyer, trader, courier } }) {
    const sample = { ageHours: 3, status: 'picked_up', payMethod: 'cod', quantities: { 3: 1 } };
    const { id } = await createSampleOrder(server, { ...sample, buyer, trader, courier });
    await courier.call(jobEndpoints.reportCashDelivery, {
      params: { id },
      body: { codCollected: 2000 },
    });
    return `/refunds/new?orderId=${id}`;
  },
});
defineScreen('shop-dashboard-debt', {
  as: 'trader',
  async path(sample) {
    const { regular, operator } = sample.people;
    const refund = await requestRefund(regular, await createDeliveredOrder(sample));
    await operator.call(refundQueue.approve, { params: refund });
    return '/shop';
  },
});
defineScreen('checkout-placed', {
  as: 'regular',
  path: '/checkout',
  async prepare({ server, page, selectText }) {
    await fillCart({ server, page });
    await page
      .getByRole('radio', { name: selectText('Cash on delivery', 'الدفع عند الاستلام') })
      .click();
    await pressButton(page, selectText(/Place order/, /تأكيد الطلب/));
    await page.waitForURL(/submissionId/);
  },
});
