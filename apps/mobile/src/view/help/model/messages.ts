import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Help, fees and limits', ar: 'المساعدة والرسوم والسقوف' },
  contactUs: { en: 'Contact us', ar: 'تواصل معنا' },
  writeToUs: { en: 'Write to us', ar: 'راسلنا' },
  headOffice: { en: 'Head office', ar: 'المركز الرئيسي' },
  pinWarning: {
    en: 'Our staff never ask for your PIN or your sign-in code. Give them to no one.',
    ar: 'لن يطلب منك موظفونا رمزك السري أو رمز التحقق أبداً. لا تعطهما لأحد.',
  },
  fees: { en: 'Fees', ar: 'الرسوم' },
  ownRemittance: { en: 'Remittance on our network', ar: 'حوالة عبر شبكة قمرية' },
  minimumFee: { en: 'Minimum fee ({{currency}})', ar: 'الحد الأدنى للرسوم ({{currency}})' },
  partnerRemittance: { en: 'Remittance through a partner', ar: 'حوالة عبر شريك' },
  shownBeforePaying: { en: 'Shown before you pay', ar: 'تظهر قبل الدفع' },
  receiving: { en: 'Receiving a remittance', ar: 'استلام حوالة' },
  transfer: { en: 'Transfer to a subscriber', ar: 'تحويل لمشترك' },
  billsAndBundles: { en: 'Bills and bundles', ar: 'الفواتير والباقات' },
  cash: { en: 'Deposit and withdrawal', ar: 'الإيداع والسحب' },
  commission: { en: 'Commission on a trader’s sales', ar: 'العمولة على مبيعات التاجر' },
  adPrice: { en: '1,000 ad views', ar: 'ألف مشاهدة للإعلان' },
  limits: { en: 'Limits', ar: 'السقوف والمُهل' },
  dailyLimit: { en: 'Daily limit before verification', ar: 'السقف اليومي قبل التوثيق' },
  dailyLimitNote: {
    en: 'Bills, bundles and receiving share this limit. Sending, transfers, exchange and selling need a verified identity.',
    ar: 'يشمل السقف الفواتير والباقات واستلام الحوالات معاً. الإرسال والتحويل والمصارفة والبيع تحتاج إلى توثيق الهوية.',
  },
  remittanceExpiry: { en: 'Time to collect a remittance', ar: 'مهلة استلام الحوالة' },
  withdrawalExpiry: { en: 'Validity of a withdrawal voucher', ar: 'صلاحية قسيمة السحب' },
  refundWindow: { en: 'Time to ask for a refund', ar: 'مهلة طلب الاسترداد' },
  openCashOrders: { en: 'Open cash-on-delivery orders', ar: 'طلبات الدفع عند الاستلام المفتوحة' },
});
