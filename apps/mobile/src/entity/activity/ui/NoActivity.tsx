import type { ReactNode } from 'react';

import { defineMessages } from '~/shared/i18n';
import { EmptyState } from '~/shared/ui';

const useMessages = defineMessages({
  title: { en: 'No activity yet', ar: 'لا توجد عمليات بعد' },
  message: {
    en: 'Add cash at a branch or receive a remittance to get started.',
    ar: 'أودع نقداً في أحد فروعنا أو استلم حوالة لتبدأ.',
  },
});

export function NoActivity(): ReactNode {
  const t = useMessages();
  return <EmptyState title={t('title')} message={t('message')} />;
}
