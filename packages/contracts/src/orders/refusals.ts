import { defineRefusal } from '../http';
import { formatMoney, MAX_AMOUNT } from '../money';
import { MAX_SAVED_ADDRESSES } from './limits';
import type { LineChange } from './quote';

export const orderRefusals = {
  outOfStock: defineRefusal<[{ changes: LineChange[] }]>('out_of_stock', 409, {
    en: 'Some items are no longer in stock. Nothing was ordered',
    ar: 'بعض المنتجات لم تعد متوفرة بالكمية المطلوبة. لم يُنفَّذ الطلب',
  }),
  priceChanged: defineRefusal<[{ changes: LineChange[] }]>('price_changed', 409, {
    en: 'A price has changed. Nothing was ordered',
    ar: 'تغيّر سعر أحد المنتجات. لم يُنفَّذ الطلب',
  }),
  ownShop: defineRefusal('own_shop', 422, {
    en: 'You cannot order from your own shop',
    ar: 'لا يمكنك الشراء من متجرك',
  }),
  outsideYemen: defineRefusal('outside_yemen', 403, {
    en: 'Only buyers inside Yemen can order',
    ar: 'الطلب متاح للمقيمين داخل اليمن فقط',
  }),
  pinRequired: defineRefusal('pin_required', 400, {
    en: 'Enter your PIN to pay from your wallet',
    ar: 'أدخل الرمز السري للدفع من محفظتك',
  }),
  totalTooLarge: defineRefusal('total_too_large', 422, {
    en: `A checkout cannot exceed ${formatMoney(MAX_AMOUNT, 'YER', 'en')}`,
    ar: `لا يمكن أن يتجاوز إجمالي الطلب ${formatMoney(MAX_AMOUNT, 'YER', 'ar')}`,
  }),
  tooManyCashOrders: defineRefusal('too_many_cash_orders', 422, ({ limit }: { limit: number }) => ({
    en: `The limit of open cash orders is ${limit}. Wait for a delivery, or pay from your wallet`,
    ar: `الحد الأقصى للطلبات النقدية المفتوحة ${limit}. انتظر وصول طلباتك أو ادفع من محفظتك`,
  })),
  noDebt: defineRefusal('no_debt', 409, {
    en: 'Your shop owes nothing',
    ar: 'ليس على متجرك أي مبلغ',
  }),
  tooManyAddresses: defineRefusal('too_many_addresses', 422, {
    en: `You can save ${MAX_SAVED_ADDRESSES} addresses. Remove one first`,
    ar: `يمكنك حفظ ${MAX_SAVED_ADDRESSES} عناوين. احذف أحدها أولاً`,
  }),
};
