import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Profile', ar: 'حسابي' },
  myQr: { en: 'My QR', ar: 'رمز QR لمحفظتي' },
  account: { en: 'Account', ar: 'الحساب' },
  identity: { en: 'Identity', ar: 'توثيق الهوية' },
  changePin: { en: 'Change PIN', ar: 'تغيير الرمز السري' },
  statement: { en: 'Statement', ar: 'كشف حساب' },
  notifications: { en: 'Notifications', ar: 'الإشعارات' },
  myData: { en: 'My data', ar: 'بياناتي' },
  myDataHint: {
    en: 'Devices, consent and download',
    ar: 'الأجهزة والموافقات والتنزيل',
  },
  deleteData: { en: 'Delete my data', ar: 'حذف بياناتي' },
  cash: { en: 'Deposit or withdraw cash', ar: 'الإيداع والسحب النقدي' },
  language: { en: 'Language', ar: 'اللغة' },
  help: { en: 'Help, fees and limits', ar: 'المساعدة والرسوم والسقوف' },
  work: { en: 'Work with Qamariya', ar: 'اعمل مع قمرية' },
  traderInvitation: {
    en: 'Open a shop and sell across Yemen',
    ar: 'افتح متجرك وبِع في أنحاء اليمن',
  },
  courierInvitation: {
    en: 'Become a courier and earn per delivery',
    ar: 'انضم مندوباً واكسب عن كل توصيلة',
  },
  advertiserInvitation: {
    en: 'Register your company to advertise',
    ar: 'سجّل شركتك لتعلن في قمرية',
  },
  signOut: { en: 'Sign out', ar: 'تسجيل الخروج' },
});
