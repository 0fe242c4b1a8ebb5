import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Exchange rates', ar: 'أسعار الصرف' },
  zone: { en: 'Rial zone', ar: 'منطقة التعامل' },
  hint: {
    en: 'Customers exchange at these rates from the moment you publish. Publish every day, even with no change: old rates pause exchange.',
    ar: 'يصارف العملاء بهذه الأسعار فور نشرها. انشرها يومياً وإن لم تتغيّر، فالمصارفة تتوقف إذا لم تُحدَّث الأسعار.',
  },
  publish: { en: 'Publish rates', ar: 'نشر الأسعار' },
  published: { en: 'Rates published', ar: 'تم نشر الأسعار' },
  largeChange: { en: 'This is a large change', ar: 'هذا تغيّر كبير في السعر' },
  publishAnyway: { en: 'It is correct, publish', ar: 'الأسعار صحيحة، انشرها' },
});
