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
  joined: { en: 'Account opened', ar: 'تاريخ فتح الحساب' },
  otherRecords: {
    en: 'We also hold your payments, orders, saved addresses and notices. “Download my data” includes them all.',
    ar: 'نحتفظ أيضاً بمدفوعاتك وطلباتك وعناوينك المحفوظة وإشعاراتك، وتجدها كلها في «تنزيل بياناتي».',
  },
  correct: { en: 'Correct my details', ar: 'تصحيح بياناتي' },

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
  filesNote: {
    en: 'Stored encrypted. No copy stays on this device.',
    ar: 'محفوظة مشفّرة، ولا تبقى منها نسخة على هذا الجهاز.',
  },
  otherPhoto: { en: 'Document photo', ar: 'صورة مستند' },
  otherVideo: { en: 'Account recovery video', ar: 'فيديو استعادة الحساب' },
  noFiles: { en: 'We hold no photos or videos of you', ar: 'لا نحتفظ لك بصور أو فيديو' },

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
  devicesNote: {
    en: 'If you do not know a device, sign it out and change your PIN.',
    ar: 'إن رأيت جهازاً لا تعرفه فأخرجه من حسابك وغيّر رمزك السري.',
  },
  signOut: { en: 'Sign out', ar: 'إخراج الجهاز' },
  signOutQuestion: { en: 'Sign out {{device}}?', ar: 'إخراج {{device}} من حسابك؟' },
  signOutMessage: {
    en: 'It will need an SMS code and your PIN to sign in again.',
    ar: 'لن يدخل مرة أخرى إلا برمز تحقق ورمزك السري.',
  },

  views: { en: 'Who saw my documents', ar: 'من اطّلع على وثائقي' },
  lastView: { en: 'Last opened: {{time}}', ar: 'آخر اطّلاع: {{time}}' },
  noViews: { en: 'Nobody has opened them', ar: 'لم يطّلع عليها أحد' },
  viewsNote: {
    en: 'Only Qamariya staff can open your documents. Each time is listed here.',
    ar: 'لا يفتح وثائقك إلا موظفو قمرية، وكل اطّلاع يظهر هنا.',
  },
  otherFile: { en: 'Photo or video', ar: 'صورة أو فيديو' },

  consents: { en: 'Consent', ar: 'الموافقات' },
  consentsHint: { en: 'Crash reports and ad measurement', ar: 'تقارير الأعطال وقياس الإعلانات' },
  crashReports: { en: 'Crash reports', ar: 'تقارير الأعطال' },
  crashReportsHint: {
    en: 'Tells us when the app fails, without your name or number',
    ar: 'تخبرنا بأعطال التطبيق لنصلحها، دون اسمك أو رقمك',
  },
  adMeasurement: { en: 'Ad measurement', ar: 'قياس الإعلانات' },
  adMeasurementHint: {
    en: 'Counts the ads that you see and tap. Ads show either way',
    ar: 'يحتسب ما تشاهده وتفتحه من إعلانات. تظهر الإعلانات في الحالتين',
  },
  privacyNotice: { en: 'Privacy notice', ar: 'إشعار الخصوصية' },
  noticeAccepted: { en: 'You accepted version {{version}}', ar: 'وافقت على الإصدار {{version}}' },
  noticePending: {
    en: 'Read and accept the current privacy notice',
    ar: 'اقرأ إشعار الخصوصية الحالي ووافق عليه',
  },
  consentHistory: { en: 'History', ar: 'السجل' },
  noConsents: { en: 'Your changes will be listed here', ar: 'ستظهر تغييراتك هنا' },
  granted: { en: 'Accepted', ar: 'موافقة' },
  withdrawn: { en: 'Switched off', ar: 'إيقاف' },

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
    en: 'A request to replace your PIN is being reviewed. Sent: {{time}}',
    ar: 'هناك طلب قيد المراجعة لتغيير رمزك السري. وقت الطلب: {{time}}',
  },
  cancelRecovery: { en: 'Cancel the request', ar: 'ألغِ الطلب' },
  recoveryCancelled: { en: 'The request is cancelled', ar: 'أُلغي طلب الاستعادة' },
});
