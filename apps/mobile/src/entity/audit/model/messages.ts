import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  operator: { en: 'By {{name}}', ar: 'بواسطة: {{name}}' },
  customer: { en: 'Customer: {{name}}', ar: 'العميل: {{name}}' },
  empty: { en: 'No operator actions yet', ar: 'لا توجد إجراءات بعد' },
});
