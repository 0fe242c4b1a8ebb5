import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Exchange', ar: 'مصارفة' },
  receiptTitle: { en: 'Exchange complete', ar: 'تمت المصارفة' },
  paid: { en: 'You paid', ar: 'المبلغ المخصوم' },
  completed: { en: 'Completed', ar: 'مكتملة' },
});
