import { randomUUID } from 'node:crypto';

import { adEndpoints } from '@qamariya/contracts/ads';
import { cashEndpoints } from '@qamariya/contracts/cash-desk';
import { courierCashEndpoints } from '@qamariya/contracts/delivery';
import { refundEndpoints } from '@qamariya/contracts/refunds';
import { transferEndpoints } from '@qamariya/contracts/transfers';

import { submitAd } from '../harness/ads';
import { acceptQuote, buyBundle, payBill, requestQuote } from '../harness/billing';
import { createWithdrawal } from '../harness/cash-desk';
import { deliverOrder, placeOrder, requestRefund, setOrderStatus } from '../harness/orders';
import { cancelRemittance, receiveRemittance, sendRemittance } from '../harness/remittances';
import { retryUntilAnswered } from './retrying-client';

// A flow makes a few movements. `acknowledge(table, reply, status)` records each one that succeeds.

async function transferMoney({ payer, payee, amount, acknowledge }) {
  const body = { phone: payee.phone, amount, currency: 'YER', pinDigest: payer.pinDigest };
  acknowledge('transfers', await payer.call(transferEndpoints.create, { body }));
}

async function sendOnOwnNetwork({ payer, payee, amount, counter, random, acknowledge }) {
  const remittance = acknowledge(
    'remittances',
    await sendRemittance(payer, { amount, receiverPhone: payee.phone })
  );
  const [status, settle] = random.pickItem([
    ['paid', () => receiveRemittance(payee, remittance)],
    ['paid', () => counter.payVoucher(remittance.trackingCode)],
    ['cancelled', () => cancelRemittance(payer, remittance)],
  ]);
  await settle();
  acknowledge('remittances', remittance, status);
}

async function sendThroughPartner({ devServer, payer, amount, acknowledge }) {
  acknowledge(
    'remittances',
    await sendRemittance(payer, { amount, partnerId: devServer.partner.id })
  );
}

/** Sends an inbound remittance twice, as a partner that missed the first reply would. */
async function receiveFromPartner({ devServer, payee, amount, acknowledge }) {
  const messageId = randomUUID();
  const message = {
    type: 'inbound.create',
    reference: messageId,
    senderName: 'Ali Ahmed',
    receiverName: payee.fullName,
    receiverPhone: payee.phone,
    amount: String(amount),
    currency: 'YER',
  };
  const sendMessage = () =>
    retryUntilAnswered(() => devServer.partner.sendMessage(message, { messageId }));
  const [reply] = await Promise.all([sendMessage(), sendMessage()]);
  acknowledge('remittances', reply);
}

/** Reports a payout twice, and then a stale status. */
async function reportPartnerPayout({ devServer: { partner }, acknowledge }) {
  const remittance = [...partner.remittances.values()].find(({ status }) => status === 'sent');
  if (!remittance) return;
  partner.setStatus(remittance.id, 'paid');
  for (const status of ['paid', 'paid', 'available']) {
    await retryUntilAnswered(() =>
      partner.sendMessage({ type: 'remittance.updated', id: remittance.id, status })
    );
  }
  acknowledge('remittances', remittance, 'paid');
}

async function payBiller({ payer, amount, acknowledge }) {
  acknowledge('bill_payments', await payBill(payer, { amount }));
  acknowledge('bill_payments', await buyBundle(payer));
}

async function exchangeMoney({ payer, amount, acknowledge }) {
  acknowledge(
    'exchanges',
    await acceptQuote(payer, await requestQuote(payer, amount, 'YER', 'SAR'))
  );
}

async function useCashDesk({ payer, amount, counter, random, acknowledge }) {
  acknowledge('cash_operations', await counter.depositCash(payer, { amount }));
  const withdrawal = acknowledge('cash_operations', await createWithdrawal(payer, amount));
  const isCancelled = random.pickItem([true, false]);
  await (isCancelled
    ? payer.call(cashEndpoints.cancelWithdrawal, { params: { id: withdrawal.id } })
    : counter.payVoucher(withdrawal.voucher.code));
  acknowledge('cash_operations', withdrawal, isCancelled ? 'cancelled' : 'completed');
}

async function buyAndCancel({ payer, product, acknowledge }) {
  const order = acknowledge('orders', await placeOrder(payer, product));
  acknowledge('orders', await setOrderStatus(payer, order, 'cancelled'), 'cancelled');
}

async function buyAndRefund({ payer, product, trader, courier, acknowledge }) {
  const order = acknowledge('orders', await placeOrder(payer, product));
  acknowledge('orders', await deliverOrder({ trader, courier }, order), 'delivered');
  const { id } = await requestRefund(payer, order);
  await trader.call(refundEndpoints.agree, {
    params: { id },
    body: { pinDigest: trader.pinDigest },
  });
  acknowledge('refunds', { id }, 'refunded');
}

async function buyWithCash({ payer, product, trader, courier, acknowledge }) {
  const order = acknowledge('orders', await placeOrder(payer, product, { payMethod: 'cod' }));
  acknowledge('orders', await deliverOrder({ trader, courier }, order), 'delivered');
  const body = { amount: order.total, pinDigest: courier.pinDigest };
  acknowledge(
    'courier_cash_movements',
    await courier.call(courierCashEndpoints.handInFromWallet, { body })
  );
}

async function holdAdBudget({ devServer, advertiser, acknowledge }) {
  const { id } = acknowledge('ads', await submitAd(devServer, advertiser));
  acknowledge('ads', await advertiser.call(adEndpoints.stop, { params: { id } }), 'ended');
}

export const FLOWS = [
  transferMoney,
  sendOnOwnNetwork,
  sendThroughPartner,
  receiveFromPartner,
  reportPartnerPayout,
  payBiller,
  exchangeMoney,
  useCashDesk,
  buyAndCancel,
  buyAndRefund,
  buyWithCash,
  holdAdBudget,
];
