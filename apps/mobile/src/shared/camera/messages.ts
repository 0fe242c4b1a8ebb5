import { defineMessages } from '~/shared/i18n';

export const useCameraMessages = defineMessages({
  takePhoto: { en: 'Take photo', ar: 'التقط الصورة' },
  chooseFromGallery: { en: 'Choose from gallery', ar: 'اختر من المعرض' },
  cameraUnavailable: { en: 'The camera is not available', ar: 'الكاميرا غير متاحة' },
  photoFallback: {
    en: 'Allow it in your settings, or choose a photo from your gallery.',
    ar: 'اسمح باستخدامها من الإعدادات، أو اختر صورة من المعرض.',
  },
  photoFailed: {
    en: 'We could not read this photo. Try another',
    ar: 'تعذّرت قراءة هذه الصورة. جرّب صورة أخرى',
  },
});
