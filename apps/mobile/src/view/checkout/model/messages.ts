import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  checkout: { en: 'Checkout', ar: 'إتمام الطلب' },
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
  unverified: { en: 'Available once your identity is verified', ar: 'تتاح بعد توثيق هويتك' },
  insufficientBalance: { en: 'Not enough for this order', ar: 'لا يكفي لهذا الطلب' },
  cashHint: {
    en: 'Pay the courier when your order arrives',
    ar: 'ادفع نقداً للمندوب عند وصول طلبك',
  },
  note: { en: 'Note for the shop and courier (optional)', ar: 'ملاحظة للمتجر والمندوب (اختياري)' },
  placeOrder: { en: 'Place order', ar: 'تأكيد الطلب' },
  walletTotal: { en: 'From your wallet', ar: 'يُخصم من محفظتك' },
  cashTotal: { en: 'In cash on delivery', ar: 'نقداً عند الاستلام' },
  walletDescription: { en: 'Pay {{total}} for your order', ar: 'دفع {{total}} قيمة طلبك' },
  cashDescription: {
    en: 'An order of {{total}}, cash on delivery',
    ar: 'طلب بقيمة {{total}}، والدفع عند الاستلام',
  },
  addressRequired: { en: 'Add a delivery address to continue', ar: 'أضف عنوان التوصيل لتتابع' },
});
