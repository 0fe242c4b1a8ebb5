import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  name: { en: 'Name', ar: 'الاسم' },
  code: { en: 'Code at the biller', ar: 'الرمز لدى مزوّد السداد' },

  providersTitle: { en: 'Providers', ar: 'شركات الاتصالات' },
  addProvider: { en: 'Add a provider', ar: 'إضافة شركة' },
  noBiller: {
    en: 'No biller is connected to the server, so customers cannot pay bills or buy bundles.',
    ar: 'لم يُربط الخادم بمزوّد سداد، لذا لا يستطيع العملاء سداد الفواتير أو شراء الباقات.',
  },
  providerActive: { en: 'Customers can pay it', ar: 'السداد متاح للعملاء' },
  providerActiveHint: {
    en: 'Switching it off also hides its bundles',
    ar: 'إيقافها يخفي باقاتها أيضاً',
  },
  providerCodeHint: { en: 'It cannot be changed later', ar: 'لا يمكن تغييره لاحقاً' },
  patterns: { en: 'Number formats', ar: 'صيغ الأرقام' },
  patternsHint: {
    en: 'One a line: the first digits, then an x for each remaining digit',
    ar: 'صيغة في كل سطر: الأرقام الأولى ثم حرف x مكان كل رقم متبقٍ',
  },
  minAmount: { en: 'Smallest payment', ar: 'أصغر مبلغ للسداد' },
  maxAmount: { en: 'Largest payment', ar: 'أكبر مبلغ للسداد' },
});
