import { savedNumberEndpoints } from '@qamariya/contracts/billing';
import { cashApprovalsQueue, cashDeskEndpoints } from '@qamariya/contracts/cash-desk';
import { ledgerEndpoints } from '@qamariya/contracts/ledger';
import { partnerRemittanceQueue } from '@qamariya/contracts/partner-network';

import {
  acceptQuote,
  buyBundle,
  callWithId,
  cancelRemittance,
  createWithdrawal,
  getManualPartner,
  getOperator,
  openCounter,
  payBill,
  receiveRemittance,
  requestQuote,
  sendRemittance,
  sendTransfer,
} from '#test';

import { NOTE, PERSON } from './person';

const shownId = { idNumber: PERSON.documentNumber };

export async function depositAndExchange({ server, person }) {
  const counter = await openCounter(server);
  await counter.depositCash(person, { amount: 900_000 });
  const mistakenDeposit = await counter.depositCash(person, { amount: 700 });
  await callWithId(counter, cashDeskEndpoints.requestReversal, mistakenDeposit, { reason: NOTE });
  const approver = await getOperator(server, 'secondOperator');
  const { items } = await approver.call(cashApprovalsQueue.list);
  await callWithId(approver, cashApprovalsQueue.reject, items[0], { reason: NOTE });

  await acceptQuote(person, await requestQuote(person, 10_000, 'YER', 'USD'));
}

export async function exchangeTransfers({ person, relative }) {
  await sendTransfer(person, relative, { amount: 500, note: NOTE });
  await sendTransfer(relative, person, { amount: 500, note: NOTE });
}

export async function exchangeRemittances({ server, person, relative, operator }) {
  const counter = await openCounter(server);
  const toPerson = { amount: 1000, receiverName: person.fullName, receiverPhone: person.phone };
  const toRelative = {
    amount: 1000,
    receiverName: relative.fullName,
    receiverPhone: relative.phone,
  };

  await receiveRemittance(person, await sendRemittance(relative, toPerson));
  await receiveRemittance(
    person,
    await sendRemittance(relative, { amount: 1000, receiverName: person.fullName })
  );
  await counter.payVoucher((await sendRemittance(relative, toPerson)).trackingCode, shownId);
  await cancelRemittance(relative, await sendRemittance(relative, toPerson));

  await receiveRemittance(relative, await sendRemittance(person, toRelative));
  await counter.payVoucher((await sendRemittance(person, toRelative)).trackingCode);
  const partner = await getManualPartner(person);
  const partnerRemittance = await sendRemittance(person, { amount: 1000, partnerId: partner.id });
  await callWithId(operator, partnerRemittanceQueue.reject, partnerRemittance, { reason: NOTE });
}

export async function payPhoneBills({ person, relative }) {
  const accountNo = person.phone.replace('+967', '');
  for (const payer of [person, relative]) {
    await payer.call(savedNumberEndpoints.save, {
      body: { provider: 'yemen-mobile', accountNo, label: NOTE },
    });
    await payBill(payer, { accountNo });
    await buyBundle(payer, { number: accountNo });
  }
}

export async function withdrawAllBalances({ server, person }) {
  const counter = await openCounter(server);
  const { items } = await person.call(ledgerEndpoints.listWallets);
  for (const { balance, currency } of items.filter((wallet) => wallet.balance > 0)) {
    const { voucher } = await createWithdrawal(person, balance, { currency });
    await counter.payVoucher(voucher.code, shownId);
  }
}
