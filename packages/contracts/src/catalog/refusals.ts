import { defineRefusal } from '../http';
import { MAX_FAVOURITES } from './favourites';

export const catalogRefusals = {
  shopExists: defineRefusal('shop_exists', 409, {
    en: 'You have already applied for a shop',
    ar: 'سبق أن قدّمت طلب فتح متجر',
  }),
  shopHasOpenOrders: defineRefusal('shop_has_open_orders', 409, {
    en: 'Finish your open orders before you change the governorate. Pause the shop to stop new ones',
    ar: 'أكمل طلباتك المفتوحة قبل تغيير المحافظة. أوقف المتجر مؤقتاً حتى لا تصلك طلبات جديدة',
  }),
  unknownCategory: defineRefusal('unknown_category', 422, {
    en: 'This category is not available. Choose another',
    ar: 'هذا التصنيف غير متاح. اختر تصنيفاً آخر',
  }),
  duplicateCategory: defineRefusal('duplicate_category', 409, {
    en: 'Another category already has this name',
    ar: 'يوجد تصنيف آخر بهذا الاسم',
  }),
  previousPriceTooLow: defineRefusal('previous_price_too_low', 422, {
    en: 'The earlier price must be higher than the current price',
    ar: 'يجب أن يكون السعر السابق أعلى من السعر الحالي',
  }),
  tooManyFavourites: defineRefusal('too_many_favourites', 422, {
    en: `You can keep up to ${MAX_FAVOURITES} favourites. Remove one first`,
    ar: `تتسع المفضلة لـ ${MAX_FAVOURITES} منتج. احذف أحدها أولاً`,
  }),
  productRemoved: defineRefusal('product_removed', 409, {
    en: 'This product was removed after a report and cannot be changed',
    ar: 'أُزيل هذا المنتج بعد بلاغ ولا يمكن تعديله',
  }),
};
