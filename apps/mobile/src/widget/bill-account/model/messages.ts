import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  billsTitle: { en: 'Bills', ar: 'سداد الفواتير' },
  bundlesTitle: { en: 'Bundles', ar: 'الباقات' },
  billsQuestion: { en: 'Which number?', ar: 'أي رقم تريد سداده؟' },
  bundlesQuestion: { en: 'For which number?', ar: 'لأي رقم تريد الباقة؟' },
  billsUnavailable: { en: 'Bills are unavailable right now', ar: 'سداد الفواتير غير متاح حالياً' },
  bundlesUnavailable: { en: 'Bundles are unavailable right now', ar: 'الباقات غير متاحة حالياً' },
  unavailableHint: {
    en: 'Your balance is not affected. Try again later.',
    ar: 'رصيدك لم يتأثر. حاول مرة أخرى لاحقاً.',
  },

  numberLabel: { en: 'Phone or account number', ar: 'رقم الهاتف أو الاشتراك' },
  numberHint: {
    en: 'For a fixed line, start with the area code, such as 01',
    ar: 'للهاتف الثابت ابدأ بمفتاح المحافظة، مثل 01',
  },
  chooseProvider: { en: 'Choose the provider of this number', ar: 'اختر الشركة التي يتبعها الرقم' },
  savedNumbers: { en: 'Your numbers', ar: 'أرقامك' },
  myNumber: { en: 'My number', ar: 'رقمي' },
  saveNumber: { en: 'Save this number', ar: 'حفظ الرقم' },
  editNumber: { en: 'Edit {{label}}', ar: 'تعديل اسم «{{label}}»' },
  numberName: { en: 'Name', ar: 'الاسم' },
  numberNameHint: { en: 'Such as Mother or Home internet', ar: 'مثل: الوالدة أو نت البيت' },

  asking: { en: 'Asking the provider…', ar: 'نستعلم من الشركة…' },
  amountDue: { en: 'Amount due', ar: 'المبلغ المستحق' },
  nothingDue: { en: 'Nothing is due', ar: 'لا توجد مستحقات' },
  lineBalance: { en: 'Credit on the line', ar: 'رصيد الخط' },
});
