import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  partner: { en: 'Partner', ar: 'الشريك' },
  formTitle: { en: 'New inbound remittance', ar: 'حوالة واردة جديدة' },
  submitForm: { en: 'Record and text the receiver', ar: 'تسجيل وإبلاغ المستلم' },
  recorded: { en: 'Recorded', ar: 'سُجّلت الحوالة' },
});
