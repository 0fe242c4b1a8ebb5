import { randomUUID } from 'node:crypto';

import { adEndpoints } from '@qamariya/contracts/ads';
import { cashEndpoints } from '@qamariya/contracts/cash-desk';
import { courierCashEndpoints } from '@qamariya/contracts/delivery';
import { refundEndpoints } from '@qamariya/contracts/refunds';

import { submitAd } from '../harness/ads';
import { acceptQuote, buyBundle, payBill, requestQuote } from '../harness/billing';
import { createWithdrawal } from '../harness/cash-desk';
import { deliverOrder, placeOrder, requestRefund, setOrderStatus } from '../harness/orders';
import { cancelRemittance, receiveRemittance, sendRemittance } from '../harness/remittances';
import { sendTransfer } from '../harness/transfers';
import { retryUntilAnswered } from './retrying-client';

// A flow makes a few movements. `recordAcknowledgement(table, reply, status)` records each one that succeeds.

async function transferMoney({ payer, payee, amount, recordAcknowledgement }) {
  recordAcknowledgement('transfers', await sendTransfer(payer, payee, { amount }));
}

async function sendOnOwnNetwork({ payer, payee, amount, counter, random, recordAcknowledgement }) {
  const remittance = recordAcknowledgement(
    'remittances',
    await sendRemittance(payer, { amount, receiverPhone: payee.phone })
  );
  const [status, settle] = random.pickItem([
    ['paid', () => receiveRemittance(payee, remittance)],
    ['paid', () => counter.payVoucher(remittance.trackingCode)],
    ['cancelled', () => cancelRemittance(payer, remittance)],
  ]);
  await settle();
  recordAcknowledgement('remittances', remittance, status);
}

async function sendThroughPartner({ devServer, payer, amount, recordAcknowledgement }) {
  recordAcknowledgement(
    'remittances',
    await sendRemittance(payer, { amount, partnerId: devServer.partner.id })
  );
}

/** Sends an inbound remittance twice, as a partner that missed the first reply would. */
async function receiveFromPartner({ devServer, payee, amount, recordAcknowledgement }) {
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
  recordAcknowledgement('remittances', reply);
}

/** Reports a payout twice, and then a stale status. */
async function reportPartnerPayout({ devServer: { partner }, recordAcknowledgement }) {
  const remittance = [...partner.remittances.values()].find(({ status }) => status === 'sent');
  if (!remittance) return;
  partner.setStatus(remittance.id, 'paid');
  for (const status of ['paid', 'paid', 'available']) {
    await retryUntilAnswered(() =>
      partner.sendMessage({ type: 'remittance.updated', id: remittance.id, status })
    );
  }
  recordAcknowledgement('remittances', remittance, 'paid');
}

async function payBiller({ payer, amount, recordAcknowledgement }) {
  recordAcknowledgement('bill_payments', await payBill(payer, { amount }));
  recordAcknowledgement('bill_payments', await buyBundle(payer));
}

async function exchangeMoney({ payer, amount, recordAcknowledgement }) {
  recordAcknowledgement(
    'exchanges',
    await acceptQuote(payer, await requestQuote(payer, amount, 'YER', 'SAR'))
  );
}

async function useCashDesk({ payer, amount, counter, random, recordAcknowledgement }) {
  recordAcknowledgement('cash_operations', await counter.depositCash(payer, { amount }));
  const withdrawal = recordAcknowledgement(
    'cash_operations',
    await createWithdrawal(payer, amount)
  );
  const isCancelled = random.pickItem([true, false]);
  await (isCancelled
    ? payer.call(cashEndpoints.cancelWithdrawal, { params: { id: withdrawal.id } })
    : counter.payVoucher(withdrawal.voucher.code));
  recordAcknowledgement('cash_operations', withdrawal, isCancelled ? 'cancelled' : 'completed');
}

async function buyAndCancel({ payer, product, recordAcknowledgement }) {
  const order = recordAcknowledgement('orders', await placeOrder(payer, product));
  recordAcknowledgement('orders', await setOrderStatus(payer, order, 'cancelled'), 'cancelled');
}

async function buyAndRefund({ payer, product, trader, courier, recordAcknowledgement }) {
  const order = recordAcknowledgement('orders', await placeOrder(payer, product));
  recordAcknowledgement('orders', await deliverOrder({ trader, courier }, order), 'delivered');
  const { id } = await requestRefund(payer, order);
  await trader.call(refundEndpoints.agree, {
    params: { id },
    body: { pinDigest: trader.pinDigest },
  });
  recordAcknowledgement('refunds', { id }, 'refunded');
}

async function buyWithCash({ payer, product, trader, courier, recordAcknowledgement }) {
  const order = recordAcknowledgement(
    'orders',
    await placeOrder(payer, product, { payMethod: 'cod' })
  );
  recordAcknowledgement('orders', await deliverOrder({ trader, courier }, order), 'delivered');
  const body = { amount: order.total, pinDigest: courier.pinDigest };
  recordAcknowledgement(
    'courier_cash_movements',
    await courier.call(courierCashEndpoints.handInFromWallet, { body })
  );
}

async function holdAdBudget({ devServer, advertiser, recordAcknowledgement }) {
  const { id } = recordAcknowledgement('ads', await submitAd(devServer, advertiser));
  recordAcknowledgement(
    'ads',
    await advertiser.call(adEndpoints.stop, { params: { id } }),
    'ended'
  );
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
