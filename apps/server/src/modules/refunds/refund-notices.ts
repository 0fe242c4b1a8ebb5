import { type LocalizedText, localizeText } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import type { RefundActor } from '@qamariya/contracts/refunds';

import { appendReason, sendNotice } from '#modules/notices';
import type { Transaction } from '#platform';

import type { RefundRow } from './refund-rows';

function describeStatus(refund: RefundRow, party: 'buyer' | 'trader'): LocalizedText {
  const number = refund.orderNumber;
  const amount = localizeText((language) => formatMoney(refund.amount, 'YER', language));
  const share = localizeText((language) => formatMoney(refund.traderShare, 'YER', language));
  switch (refund.status) {
    case 'requested':
      return {
        en: `The buyer of order ${number} asks for a refund of ${amount.en}`,
        ar: `يطلب المشتري استرداد ${amount.ar} من الطلب ${number}`,
      };
    case 'disputed':
      return {
        en: `Our staff will decide the refund request for order ${number}`,
        ar: `أُحيل استرداد الطلب ${number} إلى موظفينا للفصل فيه`,
      };
    case 'refunded':
      return party === 'buyer'
        ? {
            en: `${amount.en} from order ${number} is back in your wallet`,
            ar: `أعدنا إلى محفظتك ${amount.ar} من الطلب ${number}`,
          }
        : {
            en: `We refunded the buyer of order ${number}. ${share.en} will come out of your next sales`,
            ar: `أعدنا المبلغ لمشتري الطلب ${number}، وسيُخصم ${share.ar} من مبيعاتك القادمة`,
          };
    case 'rejected':
      return appendReason(
        {
          en: `The refund request for order ${number} was rejected`,
          ar: `رُفض استرداد الطلب ${number}`,
        },
        refund.operatorNote
      );
    case 'withdrawn':
      return {
        en: `The buyer withdrew the refund request for order ${number}`,
        ar: `تراجع المشتري عن استرداد الطلب ${number}`,
      };
  }
}

/** Tells each party other than `actor` about the refund's new status. */
export function notifyRefundStatus(tx: Transaction, refund: RefundRow, actor: RefundActor): void {
  const userIds = { buyer: refund.buyerId, trader: refund.traderId };
  for (const party of ['buyer', 'trader'] as const) {
    if (party === actor) continue;
    sendNotice(tx, {
      userId: userIds[party],
      kind: 'order',
      text: describeStatus(refund, party),
      path: `/orders/${refund.orderId}`,
      // An operator's note may name the other party.
      mentionedUserId: refund.operatorNote ? userIds[party === 'buyer' ? 'trader' : 'buyer'] : null,
    });
  }
}
