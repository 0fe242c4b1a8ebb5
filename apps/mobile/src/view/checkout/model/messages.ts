import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  cart: { en: 'Cart', ar: 'السلة' },
  checkout: { en: 'Checkout', ar: 'إتمام الطلب' },
  goodsTotal: { en: 'Before delivery', ar: 'المجموع قبل التوصيل' },
  severalShops: {
    en: 'Each shop sends its items as a separate order.',
    ar: 'يرسل كل متجر منتجاته في طلب مستقل.',
  },
  reviewChanges: {
    en: 'Review the changed items to continue',
    ar: 'راجع المنتجات التي تغيّرت لتتابع',
  },
  unservedShop: {
    en: 'A shop does not deliver to this address. Change the address or remove its items',
    ar: 'أحد المتاجر لا يوصّل إلى هذا العنوان. غيّر العنوان أو احذف منتجاته',
  },
  address: { en: 'Deliver to', ar: 'عنوان التوصيل' },
  change: { en: 'Change', ar: 'تغيير' },
  manageAddresses: { en: 'Edit my addresses', ar: 'تعديل عناويني' },
  addressHint: { en: 'Where should the courier bring it?', ar: 'إلى أين يوصل المندوب طلبك؟' },
  payMethod: { en: 'Pay with', ar: 'طريقة الدفع' },
  wallet: { en: 'My wallet', ar: 'محفظتي' },
  walletHint: {
    en: 'We hold the money until you have your order',
    ar: 'نحجز المبلغ حتى تستلم طلبك',
  },
  balance: { en: 'Balance {{balance}}', ar: 'رصيدك {{balance}}' },
  insufficientBalance: { en: 'Not enough for this order', ar: 'لا يكفي لهذا الطلب' },
  unverified: { en: 'Available once your identity is verified', ar: 'تتاح بعد توثيق هويتك' },
  cashHint: {
    en: 'Pay the courier when your order arrives',
    ar: 'ادفع نقداً للمندوب عند وصول طلبك',
  },
  note: { en: 'Note for the shop (optional)', ar: 'ملاحظة للمتجر (اختياري)' },
  placeOrder: { en: 'Place order', ar: 'تأكيد الطلب' },
  walletTotal: { en: 'From your wallet', ar: 'يُخصم من محفظتك' },
  cashTotal: { en: 'In cash on delivery', ar: 'نقداً عند الاستلام' },
  walletDescription: { en: 'Pay {{total}} for your order', ar: 'دفع {{total}} قيمة طلبك' },
  cashDescription: {
    en: 'An order of {{total}}, cash on delivery',
    ar: 'طلب بقيمة {{total}}، والدفع عند الاستلام',
  },
  placed: {
    en: { one: 'Your order is placed', other: 'Your {{count}} orders are placed' },
    ar: {
      zero: 'تم إرسال طلبك',
      one: 'تم إرسال طلبك',
      two: 'تم إرسال طلبيك',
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
