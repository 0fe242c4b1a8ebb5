import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  open: { en: 'Waiting', ar: 'بانتظار القرار' },
  decided: { en: 'History', ar: 'السجل' },
  openCount: { en: 'Waiting · {{total}}', ar: 'بانتظار القرار · {{total}}' },
  waitingFor: { en: 'Waiting {{duration}}', ar: 'في الانتظار منذ {{duration}}' },
  pending: { en: 'Pending', ar: 'قيد المراجعة' },
  approved: { en: 'Approved', ar: 'مقبول' },
  rejected: { en: 'Rejected', ar: 'مرفوض' },
  approve: { en: 'Approve', ar: 'موافقة' },
  reject: { en: 'Reject', ar: 'رفض' },
  rejectWithReason: { en: 'Reject with a reason', ar: 'رفض مع ذكر السبب' },
  reasonHint: { en: 'The person concerned will read this.', ar: 'سيصل هذا السبب إلى صاحب الطلب.' },
  emptyTitle: { en: 'Nothing is waiting', ar: 'لا توجد طلبات منتظرة' },
  emptyMessage: {
    en: 'New cases appear here, oldest first.',
    ar: 'تظهر الطلبات الجديدة هنا، الأقدم أولاً.',
  },
  searchHistory: { en: 'Search the history', ar: 'ابحث في السجل' },
  noHistory: { en: 'No decisions yet', ar: 'لا توجد قرارات بعد' },
  noSelection: { en: 'Choose a case from the list', ar: 'اختر طلباً من القائمة' },
  flags: {
    en: { one: '1 flag', other: '{{count}} flags' },
    ar: {
      zero: 'لا تنبيهات',
      one: 'تنبيه',
      two: 'تنبيهان',
      few: '{{count}} تنبيهات',
      many: '{{count}} تنبيهاً',
      other: '{{count}} تنبيه',
    },
  },
});
