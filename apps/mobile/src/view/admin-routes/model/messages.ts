import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Delivery routes', ar: 'خطوط التوصيل' },
  origin: { en: 'From shops in', ar: 'من متاجر محافظة' },
  notServed: { en: 'Buyers cannot order here', ar: 'الطلب غير متاح للمشترين' },
  active: { en: 'We deliver on this route', ar: 'التوصيل متاح على هذا الخط' },
  activeHint: { en: 'Open orders keep their terms', ar: 'تبقى الطلبات المفتوحة على شروطها' },
  fee: { en: 'Fee that the buyer pays', ar: 'رسوم التوصيل على المشتري' },
  courierPay: { en: "Courier's pay per delivery", ar: 'أجر المندوب عن كل طلب' },
  usualDays: { en: 'Usual days to deliver', ar: 'أيام التوصيل المعتادة' },
  applyToAll: { en: 'Apply to every destination', ar: 'تطبيق على كل الوجهات' },
  applyToAllHint: {
    en: 'Replaces all routes from {{origin}}',
    ar: 'يستبدل كل الخطوط التي تبدأ من {{origin}}',
  },
});
