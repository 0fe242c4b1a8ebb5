import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'My data', ar: 'بياناتي' },
  held: { en: 'What we hold', ar: 'ما نحتفظ به' },
  choices: { en: 'Your choices', ar: 'خياراتك' },

  details: { en: 'Personal details', ar: 'البيانات الشخصية' },
  detailsHint: {
    en: 'Name, date of birth, ID and address',
    ar: 'الاسم وتاريخ الميلاد والهوية والعنوان',
  },
  files: { en: 'Photos and video', ar: 'الصور والفيديو' },
  photoCount: {
    en: { zero: 'No photos', one: '1 photo', other: '{{count}} photos' },
    ar: {
      zero: 'لا صور',
      one: 'صورة واحدة',
      two: 'صورتان',
      few: '{{count}} صور',
      many: '{{count}} صورة',
      other: '{{count}} صورة',
    },
  },
  fileCount: {
    en: {
      zero: '{{photos}}',
      one: '{{photos}} and 1 video',
      other: '{{photos}} and {{count}} videos',
    },
    ar: {
      zero: '{{photos}}',
      one: '{{photos}} وفيديو واحد',
      two: '{{photos}} ومقطعا فيديو',
      few: '{{photos}} و{{count}} مقاطع فيديو',
      many: '{{photos}} و{{count}} مقطع فيديو',
      other: '{{photos}} و{{count}} مقطع فيديو',
    },
  },
  devices: { en: 'Devices', ar: 'الأجهزة' },
  deviceCount: {
    en: { one: '1 device', other: '{{count}} devices' },
    ar: {
      zero: 'لا أجهزة مسجّلة',
      one: 'جهاز واحد مسجّل',
      two: 'جهازان مسجّلان',
      few: '{{count}} أجهزة مسجّلة',
      many: '{{count}} جهازاً مسجّلاً',
      other: '{{count}} جهاز مسجّل',
    },
  },
  views: { en: 'Who saw my documents', ar: 'من اطّلع على وثائقي' },
  lastView: { en: 'Last opened: {{time}}', ar: 'آخر اطّلاع: {{time}}' },
  noViews: { en: 'Nobody has opened them', ar: 'لم يطّلع عليها أحد' },
  consents: { en: 'Consent', ar: 'الموافقات' },
  consentsHint: { en: 'Crash reports and ad measurement', ar: 'تقارير الأعطال وقياس الإعلانات' },
  noticePending: {
    en: 'Read and accept the current privacy notice',
    ar: 'اقرأ إشعار الخصوصية الحالي ووافق عليه',
  },
  download: { en: 'Download my data', ar: 'تنزيل بياناتي' },
  downloadHint: { en: 'Everything, in one file', ar: 'كل بياناتك في ملف واحد' },
  downloadWarning: {
    en: 'The file includes your ID photos. Keep it private.',
    ar: 'في الملف صور هويتك، فلا تشاركه مع أحد.',
  },
  deletion: { en: 'Delete my data', ar: 'حذف بياناتي' },
  deletionHint: {
    en: 'Closes your account once the balance is zero',
    ar: 'يُغلق حسابك بعد تصفير الرصيد',
  },

  recoveryTitle: { en: 'Did you ask to recover this account?', ar: 'هل طلبت استعادة هذا الحساب؟' },
  recoveryMessage: {
    en: 'A request to replace your PIN is being reviewed. If it was not you, cancel it now. Sent: {{time}}',
    ar: 'هناك طلب قيد المراجعة لتغيير رمزك السري. إن لم يكن منك فألغِه الآن. وقت الطلب: {{time}}',
  },
  cancelRecovery: { en: 'Cancel the request', ar: 'ألغِ الطلب' },
  recoveryCancelled: { en: 'The request is cancelled', ar: 'أُلغي طلب الاستعادة' },
});
