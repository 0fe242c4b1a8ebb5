import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  search: { en: 'Name or phone', ar: 'الاسم أو رقم الهاتف' },
  submission: {
    en: 'Submission {{number}} · this view is recorded',
    ar: 'الطلب رقم {{number}} لهذا العميل · اطّلاعك مسجَّل',
  },
  registrationOnly: {
    en: 'Registration only. The applicant has not added ID details, a selfie or a video.',
    ar: 'تسجيل مختصر. لم يُضف صاحبه بيانات الهوية ولا صورة الوجه ولا الفيديو.',
  },
  otherAccounts: {
    en: { one: 'one other account', other: '{{count}} other accounts' },
    ar: {
      zero: 'أي حساب آخر',
      one: 'حساب آخر',
      two: 'حسابين آخرين',
      few: '{{count}} حسابات أخرى',
      many: '{{count}} حساباً آخر',
      other: '{{count}} حساب آخر',
    },
  },
  sharedDocument: {
    en: 'This ID number is also on {{accounts}}',
    ar: 'رقم الهوية نفسه مسجّل في {{accounts}}',
  },
  sharedPhoto: {
    en: 'One of these files is also on {{accounts}}',
    ar: 'أحد هذه الملفات مرفوع في {{accounts}}',
  },
  sharedDevice: {
    en: 'This device has also signed in to {{accounts}}',
    ar: 'الجهاز نفسه استُخدم للدخول إلى {{accounts}}',
  },
  expiredDocument: { en: 'This ID has expired', ar: 'هذه الهوية منتهية الصلاحية' },
  previousName: { en: 'Name on the account', ar: 'الاسم الحالي في الحساب' },
  earlierDecisions: { en: 'Earlier decisions', ar: 'القرارات السابقة' },
  approved: { en: 'Approved', ar: 'موافقة' },
  rejected: { en: 'Rejected', ar: 'رفض' },
  askedAgain: { en: 'Asked again: {{item}}', ar: 'طلب إعادة: {{item}}' },
  askAgain: { en: 'Ask again for one item', ar: 'اطلب إعادة بند واحد' },
  item: { en: 'Item', ar: 'البند' },
  reasonHint: {
    en: 'Tell the applicant what to do differently.',
    ar: 'وضّح لصاحب الطلب ما عليه تصحيحه.',
  },
  sendRequest: { en: 'Send the request', ar: 'أرسل الطلب' },
  requestSent: { en: 'The applicant has been asked', ar: 'أُرسل الطلب إلى العميل' },
});
