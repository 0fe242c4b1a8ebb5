import { defineMessages } from '~/shared/i18n';

export const useApplicationMessages = defineMessages({
  workArea: { en: 'Area and vehicle', ar: 'منطقة العمل ووسيلة النقل' },
});
