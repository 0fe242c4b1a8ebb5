import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  settingsTitle: { en: 'Shop settings', ar: 'إعدادات المتجر' },
  pause: { en: 'Pause the shop', ar: 'إيقاف المتجر مؤقتاً' },
  pauseHint: {
    en: 'Your products leave the store until you resume. Open orders continue.',
    ar: 'تختفي منتجاتك حتى تعيد فتحه، وتستمر الطلبات المفتوحة.',
  },
});
