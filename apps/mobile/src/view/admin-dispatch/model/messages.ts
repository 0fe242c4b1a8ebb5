import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Dispatch', ar: 'توزيع الطلبات' },
  couriers: { en: 'Couriers', ar: 'المندوبون' },
  unassigned: { en: 'Unassigned', ar: 'بلا مندوب' },
  active: { en: 'Active', ar: 'جارية' },
  late: { en: 'Late', ar: 'متأخرة' },
  failed: { en: 'Failed', ar: 'متعثرة' },
  searchJobs: { en: 'Order number', ar: 'رقم الطلب' },
  lateBy: { en: 'Late by {{duration}}', ar: 'متأخر منذ {{duration}}' },
  noJobs: { en: 'No orders here', ar: 'لا توجد طلبات هنا' },
  noJobsHint: { en: 'The board updates by itself.', ar: 'تُحدَّث اللوحة تلقائياً.' },
  noCouriers: { en: 'No couriers yet', ar: 'لا يوجد مندوبون بعد' },
  openJobs: {
    en: { zero: 'No open jobs', one: '1 open job', other: '{{count}} open jobs' },
    ar: {
      zero: 'بلا مهام مفتوحة',
      one: 'مهمة واحدة مفتوحة',
      two: 'مهمتان مفتوحتان',
      few: '{{count}} مهام مفتوحة',
      many: '{{count}} مهمة مفتوحة',
      other: '{{count}} مهمة مفتوحة',
    },
  },
  cash: { en: 'Cash {{amount}} of {{limit}}', ar: 'العهدة {{amount}} من {{limit}}' },
  assign: { en: 'Assign a courier', ar: 'إسناد إلى مندوب' },
  reassign: { en: 'Reassign', ar: 'نقل إلى مندوب آخر' },
  handoverHint: {
    en: 'The parcel is picked up, so the two couriers must meet',
    ar: 'الطرد مع المندوب الحالي، وعليه تسليمه للمندوب الجديد',
  },
  assigned: { en: 'Order {{number}} is assigned', ar: 'تم إسناد الطلب {{number}}' },
  openOrder: { en: 'Open the order', ar: 'عرض الطلب' },
  reassignHint: {
    en: 'Choose someone other than the current courier',
    ar: 'اختر مندوباً غير المندوب الحالي',
  },
  current: { en: 'Current', ar: 'الحالي' },
});
