import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  search: { en: 'Name or phone', ar: 'الاسم أو رقم الهاتف' },
  newVideo: { en: 'New video', ar: 'الفيديو الجديد' },
  onFile: { en: 'On file', ar: 'ملف العميل' },
  noFile: {
    en: 'This account has no identity documents to compare with.',
    ar: 'لا توجد في هذا الحساب وثائق هوية للمقارنة.',
  },
  accountPhone: { en: 'Number on file', ar: 'الرقم المسجّل' },
  newPhone: { en: 'New number', ar: 'الرقم الجديد' },
  knownDevice: {
    en: 'Requested from a device that this account uses',
    ar: 'الطلب من جهاز يستخدمه هذا الحساب',
  },
  unknownDevice: {
    en: 'Requested from a device that is new to this account',
    ar: 'الطلب من جهاز جديد على هذا الحساب',
  },
  recoveryEffect: {
    en: 'Approve only if the face matches the file and the digits are right. Every session then ends, and payments wait 24 hours. This view is recorded.',
    ar: 'وافق فقط إذا طابق الوجه ملف العميل وكانت الأرقام صحيحة. بعدها تنتهي كل الجلسات ويتوقف الدفع 24 ساعة. اطّلاعك مسجَّل.',
  },
});
