import { defineMessages } from '~/shared/i18n';

export const useApplicationMessages = defineMessages({
  governoratesHint: {
    en: 'You get the orders of shops in these governorates',
    ar: 'تصلك طلبات المتاجر الواقعة في هذه المحافظات',
  },
});
