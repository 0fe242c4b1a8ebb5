import { type LocalizedText, localizeText } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import { CANCEL_CAUSE_TEXTS, type OrderActor } from '@qamariya/contracts/orders';

import { sendNotice } from '#modules/notices';
import type { Transaction } from '#platform';

import type { OrderRow } from './order-rows';

type PartyTexts = Partial<Record<'buyer' | 'trader' | 'courier', LocalizedText>>;

function joinSentences(...sentences: (LocalizedText | null)[]): LocalizedText {
  return localizeText((language) =>
    sentences.flatMap((sentence) => sentence?.[language] ?? []).join('. ')
  );
}

function describeCancellation({ number, cancelCause, payMethod, total }: OrderRow): PartyTexts {
  const text = joinSentences(
    { en: `Order ${number} will not be delivered`, ar: `لن يتم توصيل الطلب ${number}` },
    cancelCause && CANCEL_CAUSE_TEXTS[cancelCause]
  );
  const refundText = {
    en: `${formatMoney(total, 'YER', 'en')} is back in your wallet`,
    ar: `أعدنا ${formatMoney(total, 'YER', 'ar')} إلى محفظتك`,
  };
  return {
    buyer: payMethod === 'wallet' ? joinSentences(text, refundText) : text,
    trader: text,
    courier: text,
  };
}

function describeStatus(order: OrderRow): PartyTexts {
  const { number, total } = order;
  switch (order.status) {
    case 'placed':
      return {
        trader: {
          en: `New order ${number} for ${formatMoney(total, 'YER', 'en')}`,
          ar: `وصلك طلب جديد رقم ${number} بقيمة ${formatMoney(total, 'YER', 'ar')}`,
        },
      };
    case 'accepted':
      return {
        buyer: {
          en: `The shop accepted order ${number} and is preparing it`,
          ar: `قبل المتجر طلبك ${number} وبدأ تجهيزه`,
        },
      };
    case 'ready':
      return {
        buyer: {
          en: `Order ${number} is ready for the courier`,
          ar: `طلبك ${number} جاهز وينتظر المندوب`,
        },
      };
    case 'picked_up':
      return {
        buyer: { en: `Order ${number} is on its way to you`, ar: `طلبك ${number} في الطريق إليك` },
        trader: {
          en: `The courier picked up order ${number}`,
          ar: `استلم المندوب الطلب ${number}`,
        },
      };
    case 'delivered':
      return {
        buyer: {
          en: `Order ${number} was delivered. Tell us what you think of it`,
          ar: `تم تسليم طلبك ${number}. شاركنا رأيك فيه`,
        },
        trader: { en: `Order ${number} was delivered`, ar: `تم تسليم الطلب ${number} للمشتري` },
      };
    case 'cancelled':
      return describeCancellation(order);
  }
}

/** Tells each party other than `actor` about the order's new status. */
export function notifyOrderStatus(tx: Transaction, order: OrderRow, actor: OrderActor): void {
  const { buyer, trader, courier } = describeStatus(order);
  const path = `/orders/${order.id}`;
  if (buyer && actor !== 'buyer')
    sendNotice(tx, { userId: order.buyerId, kind: 'order', text: buyer, path });
  if (trader && actor !== 'trader')
    sendNotice(tx, { userId: order.traderId, kind: 'order', text: trader, path });
  if (courier && order.courierId)
    sendNotice(tx, { userId: order.courierId, kind: 'job', text: courier, path: '/courier' });
}
