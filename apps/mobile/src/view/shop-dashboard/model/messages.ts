import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'My shop', ar: 'متجري' },
  open: { en: 'Open', ar: 'مفتوح' },
  paused: { en: 'Paused', ar: 'متوقف مؤقتاً' },
  suspended: { en: 'Suspended', ar: 'موقوف' },
  closedHint: {
    en: 'Buyers cannot see your products. Please finish your open orders.',
    ar: 'منتجاتك لا تظهر للمشترين حالياً. يرجى إكمال الطلبات الجارية.',
  },
  earned: { en: 'Earned in the last {{days}} days', ar: 'دخل متجرك في آخر {{days}} يوماً' },
  chart: { en: 'Earnings by day', ar: 'الدخل حسب اليوم' },
  today: { en: 'Today', ar: 'اليوم' },
  held: { en: 'Held until delivery', ar: 'محجوز حتى التسليم' },
  refunded: { en: 'Refunded to buyers', ar: 'أُعيد للمشترين' },
  payDebt: { en: 'Pay it now', ar: 'سدّده الآن' },
  payDebtDescription: {
    en: 'Pay {{amount}} owed for refunds',
    ar: 'سداد {{amount}} عن الاستردادات',
  },
  debtPaid: { en: 'Your shop owes nothing now', ar: 'تم السداد ولم يبقَ على متجرك شيء' },
  debt: {
    en: '{{amount}} that we refunded to buyers will come out of your next sales',
    ar: 'سيُخصم {{amount}} من مبيعاتك القادمة عن مبالغ أعدناها للمشترين',
  },
  products: { en: 'Products', ar: 'المنتجات' },
  lowStock: { en: 'Low stock', ar: 'توشك أن تنفد' },
  rating: { en: 'Rating', ar: 'التقييم' },
  allOrders: { en: 'All orders', ar: 'كل الطلبات' },
  noOrdersHint: {
    en: 'We will tell you as soon as an order comes in.',
    ar: 'سنخبرك فور وصول أي طلب جديد.',
  },
  refundRequests: { en: 'Refund requests', ar: 'طلبات الاسترداد' },
  requested: { en: 'Waiting for your answer', ar: 'بانتظار ردّك' },
  disputed: { en: 'Our staff are deciding', ar: 'يفصل فيه موظفونا' },
  bestSellers: { en: 'Best sellers', ar: 'الأكثر مبيعاً' },
  sold: {
    en: { one: '1 sold', other: '{{count}} sold' },
    ar: {
      zero: 'لم يُبع منه شيء',
      one: 'بيعت قطعة واحدة',
      two: 'بيعت قطعتان',
      few: 'بيعت {{count}} قطع',
      many: 'بيعت {{count}} قطعة',
      other: 'بيعت {{count}} قطعة',
    },
  },
  manage: { en: 'Manage', ar: 'إدارة المتجر' },
  sales: { en: 'Sales and commission', ar: 'المبيعات والعمولة' },
  reviews: { en: 'Reviews and replies', ar: 'التقييمات والردود' },
  settings: { en: 'Shop settings', ar: 'إعدادات المتجر' },
  addProduct: { en: 'Add a product', ar: 'إضافة منتج' },
  noProductsHint: {
    en: 'Add your first product to start getting orders.',
    ar: 'أضف منتجك الأول لتبدأ باستقبال الطلبات.',
  },
});
