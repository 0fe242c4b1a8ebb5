import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  share: { en: 'Share receipt', ar: 'مشاركة الإيصال' },
  asImage: { en: 'As an image', ar: 'كصورة' },
  asText: { en: 'As text', ar: 'كنص' },
  repeat: { en: 'Do it again', ar: 'كرّر العملية' },
});
