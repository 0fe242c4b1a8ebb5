import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  inactive: { en: 'Off', ar: 'موقوف' },
  empty: { en: 'Nothing has been added yet', ar: 'لم يُضف شيء بعد' },
  noSelection: { en: 'Choose what to edit from the list', ar: 'اختر من القائمة ما تريد تعديله' },
});
