import { adEndpoints, adQueue } from '@qamariya/contracts/ads';
import { favouriteEndpoints, shopEndpoints, shopQueue } from '@qamariya/contracts/catalog';
import {
  courierCashEndpoints,
  courierEndpoints,
  courierQueue,
  jobEndpoints,
} from '@qamariya/contracts/delivery';
import { mediaEndpoints } from '@qamariya/contracts/media';
import { addressEndpoints, orderEndpoints } from '@qamariya/contracts/orders';
import { refundEndpoints, refundQueue } from '@qamariya/contracts/refunds';
import { reportEndpoints, reviewEndpoints } from '@qamariya/contracts/reviews';

import {
  callWithId,
  createProduct,
  deliverOrder,
  drawFace,
  openCounter,
  placeOrder,
  prepareOrder,
  publishAd,
  reportAd,
  requestRefund,
  resolveException,
  setDuty,
  setOrderStatus,
  submitAd,
  writeReview,
} from '#test';

import { NOTE, PERSON } from './person';
import { withdrawAllBalances } from './use-money';

const reason = NOTE;

async function reviewAndReport(buyer, trader, order) {
  await writeReview(buyer, order, { text: NOTE });
  const [review] = (await trader.call(reviewEndpoints.listReceived)).items;
  await callWithId(trader, reviewEndpoints.reply, review, { text: NOTE });
  await trader.call(reportEndpoints.create, {
    body: { target: 'review', targetId: review.id, cause: 'other', note: NOTE },
  });
}

export async function shopAsBuyer({ person, relative: trader, courier }) {
  const product = await createProduct(trader);
  const checkout = { address: { ...PERSON.address, phone: person.phone }, note: NOTE };
  await person.call(addressEndpoints.create, { body: checkout.address });
  await callWithId(person, favouriteEndpoints.add, product);
  await setOrderStatus(person, await placeOrder(person, product, checkout), 'cancelled', {
    reason,
  });
  await setOrderStatus(trader, await placeOrder(person, product, checkout), 'cancelled', {
    reason,
  });

  const order = await placeOrder(person, product, checkout);
  await prepareOrder(trader, order);
  await setOrderStatus(courier, order, 'picked_up');
  await callWithId(courier, jobEndpoints.reportAttempt, order, { reason: 'absent', note: NOTE });
  await setOrderStatus(courier, order, 'delivered', { handoverCode: order.handoverCode });

  await reviewAndReport(person, trader, order);
  await callWithId(trader, refundEndpoints.agree, await requestRefund(person, order, { reason }), {
    pinDigest: trader.pinDigest,
  });
}

export async function sellAsTrader({ server, person, relative: buyer, courier, operator }) {
  const photo = await person.call(mediaEndpoints.uploadPhoto, { file: await drawFace() });
  const shop = await person.call(shopEndpoints.apply, {
    body: {
      ...PERSON.address,
      name: 'Almaqtari Honey',
      description: NOTE,
      logoRef: photo.id,
      phone: person.phone,
    },
  });
  await callWithId(operator, shopQueue.approve, shop, { reason });
  const product = await createProduct(person, { description: NOTE });
  await setOrderStatus(person, await placeOrder(buyer, product), 'cancelled', { reason });
  await setOrderStatus(operator, await placeOrder(buyer, product), 'cancelled', { reason });

  const order = await placeOrder(buyer, product);
  await deliverOrder({ trader: person, courier }, order);
  await reviewAndReport(buyer, person, order);

  // A refund that an operator grants against an empty wallet becomes a debt.
  const refund = await requestRefund(buyer, order, { reason });
  await callWithId(person, refundEndpoints.dispute, refund, { reason });
  await withdrawAllBalances({ server, person });
  await callWithId(operator, refundQueue.approve, refund, { reason });
  await (await openCounter(server)).depositCash(person, { amount: 100_000 });
  await person.call(orderEndpoints.payDebt, { body: { pinDigest: person.pinDigest } });
}

export async function deliverAsCourier({ person, relative: trader, courier: buyer, operator }) {
  await person.call(courierEndpoints.apply, { body: { governorates: ['YE-SA'], vehicle: 'car' } });
  await callWithId(operator, courierQueue.approve, person, { reason });
  await setDuty(buyer, false);
  await setDuty(person, true);

  const order = await placeOrder(buyer, await createProduct(trader), { payMethod: 'cod' });
  const codCollected = order.total - 100;
  await deliverOrder({ trader, courier: person }, order, { codCollected });
  await resolveException(operator, order, 'charge_company');
  await person.call(courierCashEndpoints.handInFromWallet, {
    body: { amount: codCollected, pinDigest: person.pinDigest },
  });
}

export async function runAndViewAds({ server, person, relative, operator }) {
  await person.call(adEndpoints.saveCompany, {
    body: { name: 'Almaqtari Trading', registrationNumber: '480913', governorate: 'YE-SA' },
  });
  await callWithId(operator, adQueue.reject, await submitAd(server, person, { title: NOTE }), {
    reason,
  });
  const ad = await publishAd(server, person, { title: NOTE });
  await reportAd(relative, ad);
  await callWithId(person, adEndpoints.stop, ad);
  await reportAd(person, await publishAd(server, relative), { clicked: true });
}
