import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  title: { en: 'Cash and hand-in', ar: 'العهدة والتوريد' },
  remaining: { en: 'Cash still in hand', ar: 'المتبقي في العهدة' },
});
