import { defineMessages } from '~/shared/i18n';

export const useBranchMessages = defineMessages({
  branch: { en: 'Branch', ar: 'الفرع' },
  chooseBranch: { en: 'Choose your branch first', ar: 'اختر فرعك أولاً' },
  noBranches: { en: 'No branch is open yet', ar: 'لا توجد فروع متاحة حالياً' },
});
