import {
  BRAND_NAME,
  isolateText,
  type Language,
  type LocalizedText,
  localizeText,
} from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import { maskName } from '@qamariya/contracts/text';

import type { UserRow } from '#modules/identity';
import { enqueueSms, sendNotice } from '#modules/notices';
import type { Transaction } from '#platform';

import type { RemittanceRow } from './remittance-rows';

/** The account that has the receiver's phone, if there is one. */
export type ReceiverAccount = Pick<UserRow, 'id' | 'lang'> | undefined;

const DEFAULT_SMS_LANGUAGE: Language = 'ar';

export function describeAmount({
  amount,
  currency,
}: Pick<RemittanceRow, 'amount' | 'currency'>): LocalizedText {
  return localizeText((language) => formatMoney(amount, currency, language));
}

/** Does nothing for an inbound remittance, whose sender has no account. */
export function notifySender(
  tx: Transaction,
  { id, senderId }: RemittanceRow,
  text: LocalizedText,
  mentionedUserId: string | null = null
): void {
  if (senderId === null) return;
  sendNotice(tx, {
    userId: senderId,
    kind: 'remittance',
    text,
    path: `/remittances/${id}`,
    mentionedUserId,
  });
}

/** Sends an SMS, and a notice when the receiver has an account. `text` must mask the sender. */
export function notifyReceiver(
  tx: Transaction,
  { id, senderId, receiverPhone }: RemittanceRow,
  account: ReceiverAccount,
  text: LocalizedText
): void {
  const language = account?.lang ?? DEFAULT_SMS_LANGUAGE;
  enqueueSms(tx, { phone: receiverPhone, text: `${BRAND_NAME[language]}: ${text[language]}` });
  if (account) {
    sendNotice(tx, {
      userId: account.id,
      kind: 'remittance',
      text,
      path: `/remittances/${id}`,
      mentionedUserId: senderId,
    });
  }
}

/** Tells the receiver that the company is ready to pay a remittance. */
export function announceRemittance(
  tx: Transaction,
  remittance: RemittanceRow,
  account: ReceiverAccount
): void {
  const amount = describeAmount(remittance);
  const sender = maskName(remittance.senderName);
  notifyReceiver(tx, remittance, account, {
    en: `${isolateText(sender, 'en')} sent you ${amount.en}. Code ${remittance.trackingCode}. Collect it in the app, or at a branch with your ID`,
    ar: `لك حوالة بمبلغ ${amount.ar} من ${isolateText(sender, 'ar')} رقمها ${remittance.trackingCode}. استلمها من التطبيق أو من أي فرع بهويتك`,
  });
}
