import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  consents: { en: 'Consent', ar: 'الموافقات' },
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
});
