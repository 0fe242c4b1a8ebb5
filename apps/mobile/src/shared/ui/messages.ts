import { BRAND_NAME } from '@qamariya/contracts/language';

import { defineMessages } from '~/shared/i18n';

/** Words that many screens share. */
export const useCommonMessages = defineMessages({
  appName: BRAND_NAME,
  back: { en: 'Back', ar: 'رجوع' },
  close: { en: 'Close', ar: 'إغلاق' },
  notNow: { en: 'Not now', ar: 'ليس الآن' },
  continue: { en: 'Continue', ar: 'متابعة' },
  confirm: { en: 'Confirm', ar: 'تأكيد' },
  save: { en: 'Save', ar: 'حفظ' },
  saved: { en: 'Saved', ar: 'تم الحفظ' },
  edit: { en: 'Edit', ar: 'تعديل' },
  remove: { en: 'Remove', ar: 'حذف' },
  done: { en: 'Done', ar: 'تم' },
  retry: { en: 'Try again', ar: 'أعد المحاولة' },
  search: { en: 'Search', ar: 'بحث' },
  clear: { en: 'Clear', ar: 'مسح' },
  all: { en: 'All', ar: 'الكل' },
  seeAll: { en: 'See all', ar: 'عرض الكل' },
  choose: { en: 'Choose', ar: 'اختر' },
  amount: { en: 'Amount', ar: 'المبلغ' },
  currency: { en: 'Currency', ar: 'العملة' },
  fee: { en: 'Fee', ar: 'الرسوم' },
  free: { en: 'Free', ar: 'مجاناً' },
  total: { en: 'Total', ar: 'الإجمالي' },
  date: { en: 'Date', ar: 'التاريخ' },
  status: { en: 'Status', ar: 'الحالة' },
  reference: { en: 'Reference', ar: 'رقم المرجع' },
  reason: { en: 'Reason', ar: 'السبب' },
  phone: { en: 'Phone number', ar: 'رقم الهاتف' },
  noMatches: { en: 'Nothing matches', ar: 'لا توجد نتائج مطابقة' },
});

export const useControlMessages = defineMessages({
  loading: { en: 'Loading', ar: 'جارٍ التحميل' },
  open: { en: 'Open', ar: 'فتح' },
  step: { en: 'Step {{step}} of {{total}}', ar: 'الخطوة {{step}} من {{total}}' },
  skipStep: { en: 'Skip', ar: 'تخطّي' },
  deleteDigit: { en: 'Delete last digit', ar: 'حذف آخر رقم' },
  digitsEntered: { en: 'Digits entered: {{length}}', ar: 'عدد الأرقام المدخلة: {{length}}' },
  rating: { en: '{{rating}} out of 5', ar: '{{rating}} من 5' },
  version: { en: 'Qamariya {{version}}', ar: 'قمرية، الإصدار {{version}}' },
  discardTitle: { en: 'Leave without saving?', ar: 'الخروج دون حفظ؟' },
  discardMessage: { en: 'What you entered will be lost.', ar: 'ستفقد ما أدخلته.' },
  discard: { en: 'Leave', ar: 'خروج' },
});
