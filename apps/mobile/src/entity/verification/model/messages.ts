import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  identityQuestion: { en: 'Tell us who you are', ar: 'عرّفنا بنفسك' },
  identityHint: {
    en: 'Exactly as on your ID, since money is paid out to this name.',
    ar: 'كما في هويتك تماماً، فالحوالات تُصرف بهذا الاسم.',
  },
  fullName: { en: 'Full name', ar: 'الاسم الكامل' },
  dob: { en: 'Date of birth', ar: 'تاريخ الميلاد' },
  dobHint: { en: 'You must be {{age}} or older.', ar: 'يجب ألا يقل عمرك عن {{age}} سنة.' },
  expiry: { en: 'Expires', ar: 'تاريخ الانتهاء' },
  nationality: { en: 'Nationality', ar: 'الجنسية' },
  country: { en: 'Lives in', ar: 'بلد الإقامة' },
  address: { en: 'Address', ar: 'العنوان' },
  enlarge: { en: 'Enlarge: {{label}}', ar: 'تكبير: {{label}}' },
  play: { en: 'Play: {{label}}', ar: 'تشغيل: {{label}}' },
  zoomIn: { en: 'Zoom in', ar: 'تكبير' },
  zoomOut: { en: 'Zoom out', ar: 'تصغير' },
  rotate: { en: 'Rotate', ar: 'تدوير' },
  verified: { en: 'Your identity is verified', ar: 'هويتك موثّقة' },
  verifiedHint: { en: 'Every service is open to you', ar: 'كل الخدمات متاحة لك' },
  validUntil: {
    en: '{{document}}, valid until {{date}}',
    ar: '{{document}}، الصلاحية حتى {{date}}',
  },
  incomplete: { en: 'Your identity is not verified yet', ar: 'هويتك لم تُوثّق بعد' },
  incompleteHint: {
    en: 'We have your registration. A few steps remain',
    ar: 'وصلنا تسجيلك، وبقيت خطوات قليلة',
  },
  in_review: { en: 'We are reviewing your documents', ar: 'وثائقك قيد المراجعة' },
  in_reviewHint: {
    en: 'We will tell you as soon as we finish',
    ar: 'سنخبرك بالنتيجة فور انتهائنا',
  },
  item_requested: { en: 'We need one item again', ar: 'خطوة واحدة تحتاج إلى إعادة' },
  item_requestedHint: { en: 'Everything else is saved', ar: 'بقية بياناتك محفوظة' },
  rejected: { en: 'We could not accept your documents', ar: 'تعذّر قبول وثائقك' },
  rejectedHint: { en: 'You can send them again', ar: 'يمكنك إرسالها من جديد' },
  spokenDigits: { en: 'Digits to be spoken in the video', ar: 'الأرقام المطلوب نطقها في الفيديو' },
});
