import { defineRefusal } from '../http';
import { formatMoney } from '../money';

export const adRefusals = {
  advertiserAbroad: defineRefusal('advertiser_abroad', 403, {
    en: 'Only companies inside Yemen can advertise',
    ar: 'الإعلان متاح للشركات والمؤسسات داخل اليمن فقط',
  }),
  advertisingSuspended: defineRefusal('advertising_suspended', 403, {
    en: 'Advertising is switched off for your account. Contact us for help',
    ar: 'الإعلان موقوف على حسابك. تواصل معنا للمساعدة',
  }),
  endBeforeStart: defineRefusal('end_before_start', 422, {
    en: 'The last day cannot be before the first day',
    ar: 'لا يمكن أن يسبق آخر يوم أول يوم',
  }),
  endOutOfRange: defineRefusal('end_out_of_range', 422, {
    en: 'The last day must be between today and a year from today',
    ar: 'اختر آخر يوم بين اليوم وسنة من اليوم',
  }),
  targetUnavailable: defineRefusal('ad_target_unavailable', 422, {
    en: 'This shop or product is not in the store now. Choose another',
    ar: 'هذا المتجر أو المنتج غير معروض حالياً. اختر غيره',
  }),
  priceChanged: defineRefusal('ad_price_changed', 409, ({ price }: { price: number }) => ({
    en: `A thousand views now cost ${formatMoney(price, 'YER', 'en')}. Nothing was paid`,
    ar: `أصبح سعر الألف مشاهدة ${formatMoney(price, 'YER', 'ar')}. لم يُخصم أي مبلغ`,
  })),
};
