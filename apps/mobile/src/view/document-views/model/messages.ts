import { defineMessages } from '~/shared/i18n';

export const useMessages = defineMessages({
  details: { en: 'Personal details', ar: 'البيانات الشخصية' },
  views: { en: 'Who saw my documents', ar: 'من اطّلع على وثائقي' },
  noViews: { en: 'Nobody has opened them', ar: 'لم يطّلع عليها أحد' },
  viewsNote: {
    en: 'Only Qamariya staff can open your documents. Each time is listed here.',
    ar: 'لا يفتح وثائقك إلا موظفو قمرية، وكل اطّلاع يظهر هنا.',
  },
  otherFile: { en: 'Photo or video', ar: 'صورة أو فيديو' },
});
