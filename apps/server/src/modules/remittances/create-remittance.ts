import { calculateFee, calculateShare } from '@qamariya/contracts/money';
import {
  OWN_NETWORK_COUNTRY,
  type remittanceEndpoints,
  remittanceRefusals,
} from '@qamariya/contracts/remittances';

import { findUserByPhone } from '#modules/identity';
import { assertExpectedTotal, postEntries, runPayment } from '#modules/ledger';
import { getActivePartner } from '#modules/partners';
import { type RouteRequest, type Transaction, TransactionRestart } from '#platform';
import { remittances, TRACKING_CODE_INDEX } from '#schema/remittances';

import { announceRemittance } from './notifications';
import { schedulePartnerSync } from './partner-sync';
import { type CustomerView, presentToSender } from './present-remittance';
import { buildRemittance, type RemittanceRow } from './remittance-rows';
import { getTariff } from './tariff';

type CreateRequest = RouteRequest<typeof remittanceEndpoints.create>;

/** Refuses a destination that the chosen network does not serve. */
async function quoteRemittance(
  tx: Transaction,
  { partnerId, country, amount, currency }: CreateRequest['body']
): Promise<{ fee: number; isPartnerConnected: boolean }> {
  if (partnerId === null) {
    if (country !== OWN_NETWORK_COUNTRY) throw remittanceRefusals.countryNotServed();
    const { feeBasisPoints, minimumFees } = await getTariff(tx);
    return {
      fee: calculateFee(amount, feeBasisPoints, minimumFees[currency]),
      isPartnerConnected: false,
    };
  }
  const partner = await getActivePartner(tx, partnerId);
  if (!partner.countries.includes(country)) throw remittanceRefusals.countryNotServed();
  return {
    fee: calculateShare(amount, partner.feeBasisPoints),
    isPartnerConnected: partner.apiUrl !== null,
  };
}

function debitSender(
  tx: Transaction,
  senderId: string,
  { id, amount, currency, fee }: RemittanceRow
): void {
  postEntries(tx, {
    kind: 'remit_out',
    refId: id,
    currency,
    entries: [
      { account: 'wallet', ownerId: senderId, amount: -amount },
      { account: 'remittances_payable', amount },
      { account: 'wallet', ownerId: senderId, amount: -fee, kind: 'fee' },
      { account: 'fees', amount: fee, kind: 'fee' },
    ],
  });
}

export async function createRemittance(request: CreateRequest): Promise<CustomerView> {
  const { body, language } = request;
  const { channel, partnerId, country, receiverName, receiverPhone, amount, currency, purpose } =
    body;

  const storedReply = await runPayment(request, {
    requiresVerification: true,
    load: (tx) => findUserByPhone(tx, receiverPhone),
    async execute(tx, sender, receiverAccount) {
      const { fee, isPartnerConnected } = await quoteRemittance(tx, body);
      assertExpectedTotal(body.expectedTotal, amount + fee, currency);

      const remittance = buildRemittance(tx.now, {
        channel,
        partnerId,
        senderId: sender.id,
        senderName: sender.fullName,
        receiverName,
        receiverPhone,
        country,
        amount,
        currency,
        fee,
        purpose,
        status: channel === 'own' ? 'available' : 'created',
      });
      tx.deferInsert(remittances, [remittance], {
        [TRACKING_CODE_INDEX]: () => new TransactionRestart(),
      });
      debitSender(tx, sender.id, remittance);
      if (channel === 'own') announceRemittance(tx, remittance, receiverAccount);
      if (isPartnerConnected) schedulePartnerSync(tx, remittance);

      // The reply is stored with the sender's key, out of reach of the receiver's erasure.
      return {
        ...(await presentToSender(tx, remittance, language)),
        receiverName: '',
        receiverPhone: null,
      };
    },
  });
  return { ...storedReply, receiverName, receiverPhone };
}
