import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  search: { en: 'Code, reference or phone', ar: 'رقم الحوالة أو المرجع أو الهاتف' },
  inbound: { en: 'Inbound remittances', ar: 'الحوالات الواردة' },
  inboundHint: { en: 'Record one, or import a sheet', ar: 'تسجيل حوالة أو استيراد كشف' },
  noInbound: { en: 'No inbound remittances yet', ar: 'لا توجد حوالات واردة بعد' },
  noSelection: { en: 'Choose a remittance from the list', ar: 'اختر حوالة من القائمة' },
  record: { en: 'Record a remittance', ar: 'تسجيل حوالة' },
  importSheet: { en: 'Import a sheet', ar: 'استيراد كشف' },
  returnToPartner: { en: 'Return to the partner', ar: 'إرجاعها إلى الشريك' },
});
