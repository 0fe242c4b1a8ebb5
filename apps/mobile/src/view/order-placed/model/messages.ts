import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  checkout: { en: 'Checkout', ar: 'إتمام الطلب' },
  placed: {
    en: { one: 'Your order is placed', other: 'Your {{count}} orders are placed' },
    ar: {
      zero: 'تم إرسال طلبك',
      one: 'تم إرسال طلبك',
      two: 'تم إرسال الطلبين',
      few: 'تم إرسال طلباتك',
      many: 'تم إرسال طلباتك',
      other: 'تم إرسال طلباتك',
    },
  },
  walletPlacedHint: {
    en: 'We are holding {{total}} until delivery. If an order is cancelled, its money returns to your wallet.',
    ar: 'حجزنا {{total}} حتى الاستلام. وإذا أُلغي الطلب يعود مبلغه إلى محفظتك.',
  },
  cashPlacedHint: {
    en: 'Have {{total}} in cash ready. We will tell you at every step.',
    ar: 'جهّز {{total}} نقداً للمندوب، وسنخبرك بكل خطوة.',
  },
  trackOrder: { en: 'Track order', ar: 'تتبّع الطلب' },
  continueShopping: { en: 'Continue shopping', ar: 'متابعة التسوّق' },
});
