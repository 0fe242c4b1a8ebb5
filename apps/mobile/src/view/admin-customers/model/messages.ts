import { CLOSED_ACCOUNT_NAME } from '@qamariya/contracts/identity';

import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Customers', ar: 'العملاء' },
  search: { en: 'Phone, name or tracking code', ar: 'الهاتف أو الاسم أو رقم الحوالة' },
  noSelection: { en: 'Choose a customer from the list', ar: 'اختر عميلاً من القائمة' },
  unnamed: { en: 'Registration not finished', ar: 'لم يُكمل التسجيل' },
  closedAccount: CLOSED_ACCOUNT_NAME,
  sender: { en: 'Sender', ar: 'المرسل' },
  receiver: { en: 'Receiver', ar: 'المستلم' },
  section: { en: 'Section', ar: 'القسم' },
  account: { en: 'Account', ar: 'الحساب' },
  activity: { en: 'Activity', ar: 'العمليات' },
  devices: { en: 'Devices', ar: 'الأجهزة' },
  audit: { en: 'Log', ar: 'السجل' },
  activityDetails: { en: 'Transaction details', ar: 'تفاصيل العملية' },
  noActivity: { en: 'No activity yet', ar: 'لا توجد عمليات بعد' },
  noDevices: { en: 'No device is recorded', ar: 'لا توجد أجهزة مسجّلة' },
  identity: { en: 'Identity', ar: 'توثيق الهوية' },
  joined: { en: 'Customer since', ar: 'عميل منذ' },
  closed: { en: 'Closed on', ar: 'أُغلق في' },
  pinLocked: {
    en: 'Wrong PINs have locked payments until {{time}}',
    ar: 'الدفع موقوف حتى {{time}} بسبب أخطاء في الرمز السري',
  },
  wallets: { en: 'Wallets', ar: 'المحافظ' },
  frozen: { en: 'The wallets are frozen', ar: 'المحافظ مجمّدة' },
  freeze: { en: 'Freeze the wallets', ar: 'تجميد المحافظ' },
  unfreeze: { en: 'Unfreeze the wallets', ar: 'رفع التجميد' },
  reasonHint: { en: 'The customer will read this.', ar: 'سيصل هذا السبب إلى العميل.' },
  roles: { en: 'Roles', ar: 'الصلاحيات' },
  grantQuestion: { en: 'Grant the role “{{role}}”?', ar: 'منح صلاحية «{{role}}»؟' },
  revokeQuestion: { en: 'Remove the role “{{role}}”?', ar: 'سحب صلاحية «{{role}}»؟' },
  operatorWarning: {
    en: 'An operator sees every customer’s data and can move money at the cash desk.',
    ar: 'يطّلع الموظف على بيانات كل العملاء، ويستطيع تحريك الأموال من الصندوق.',
  },
});
