import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  frontQuestion: { en: 'The front of your ID', ar: 'الوجه الأمامي لهويتك' },
  frontHint: {
    en: 'Lay it flat, with all four corners in the frame.',
    ar: 'ضعها على سطح مستوٍ، وزواياها الأربع داخل الإطار.',
  },
  frontPurpose: { en: 'It proves who owns this wallet.', ar: 'تثبت أنك صاحب هذه المحفظة.' },
  passportQuestion: { en: 'Your passport’s photo page', ar: 'صفحة الصورة في جوازك' },
  passportHint: {
    en: 'Open it flat, with the whole page in the frame.',
    ar: 'افتحه على سطح مستوٍ، والصفحة كاملة داخل الإطار.',
  },
  passportPurpose: { en: 'It proves who owns this wallet.', ar: 'تثبت أنك صاحب هذه المحفظة.' },
  backQuestion: { en: 'The back of your ID', ar: 'الوجه الخلفي لهويتك' },
  backHint: { en: 'Turn it over, and avoid glare.', ar: 'اقلبها، وتجنّب انعكاس الضوء عليها.' },
  backPurpose: {
    en: 'It shows who issued the ID and when.',
    ar: 'توضّح جهة إصدار الهوية وتاريخها.',
  },
  selfieQuestion: { en: 'A photo of your face', ar: 'صورة لوجهك' },
  selfieHint: {
    en: 'Face the light, with your face in the oval.',
    ar: 'اجعل الضوء أمامك، ووجهك داخل الإطار.',
  },
  selfiePurpose: {
    en: 'We compare it with the photo on your ID.',
    ar: 'نقارنها بالصورة التي في هويتك.',
  },
  videoQuestion: { en: 'Say these digits on video', ar: 'انطق هذه الأرقام في فيديو' },
  videoHint: {
    en: 'Look at the camera. {{min}} to {{max}} seconds.',
    ar: 'انظر إلى الكاميرا واقرأ الأرقام من اليسار إلى اليمين. المدة من {{min}} إلى {{max}} ثوانٍ.',
  },
  videoPurpose: {
    en: 'It shows that it is really you, today.',
    ar: 'بالفيديو نتأكد أنك أنت من يقدّم الطلب.',
  },
  protection: {
    en: 'Stored encrypted. Only our staff can open it, and you can see when they do.',
    ar: 'ملفاتك تُحفظ مشفّرة، ولا يفتحها إلا موظفونا، وتستطيع معرفة متى فُتحت.',
  },
  spokenDigits: { en: 'Digits to say', ar: 'الأرقام المطلوب نطقها' },
  startRecording: { en: 'Start recording', ar: 'ابدأ التسجيل' },
  stopRecording: { en: 'Stop recording', ar: 'أوقف التسجيل' },
  recording: { en: 'Recording · {{seconds}} s left', ar: 'جارٍ التسجيل · بقي {{seconds}} ث' },
  retake: { en: 'Retake', ar: 'أعد التصوير' },
  usePhoto: { en: 'Use this photo', ar: 'اعتمد هذه الصورة' },
  useVideo: { en: 'Send this video', ar: 'أرسل هذا الفيديو' },
  preview: { en: 'Your photo', ar: 'الصورة التي التقطتها' },
  uploading: { en: 'Uploading', ar: 'جارٍ الرفع' },
  uploadAgain: { en: 'Upload again', ar: 'أعد الرفع' },
  videoFallback: {
    en: 'Allow the camera and microphone in your settings, or choose an MP4, MOV or WebM video of up to {{megabytes}} MB.',
    ar: 'اسمح بالكاميرا والميكروفون من الإعدادات، أو اختر فيديو بصيغة MP4 أو MOV أو WebM لا يتجاوز {{megabytes}} ميجابايت.',
  },
  videoFailed: {
    en: 'We could not read this video. Try another',
    ar: 'تعذّرت قراءة هذا الفيديو. جرّب فيديو آخر',
  },
  videoTooLarge: {
    en: 'This video is over {{megabytes}} MB. Choose a shorter one',
    ar: 'حجم الفيديو أكبر من {{megabytes}} ميجابايت. اختر فيديو أقصر',
  },
  sharp: { en: 'Sharp', ar: 'واضحة' },
  wellLit: { en: 'Well lit', ar: 'إضاءة جيدة' },
  dark: {
    en: 'The photo is dark. Retake it in more light.',
    ar: 'الصورة معتمة. أعد التصوير في إضاءة أقوى.',
  },
  blurred: {
    en: 'The photo is blurred. Hold still and retake it.',
    ar: 'الصورة مشوّشة. ثبّت الهاتف وأعد التصوير.',
  },
  small: {
    en: 'The photo is too small to read. Use the original.',
    ar: 'الصورة صغيرة وتصعب قراءتها. استخدم الصورة الأصلية.',
  },
});
