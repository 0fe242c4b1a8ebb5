import type { ReactNode } from 'react';

import { defineMessages } from '~/shared/i18n';
import { goHome } from '~/shared/lib';
import { EmptyState, Screen } from '~/shared/ui';

const useMessages = defineMessages({
  title: { en: 'This page does not exist', ar: 'هذه الصفحة غير موجودة' },
  message: { en: 'The link may be old or mistyped.', ar: 'ربما يكون الرابط قديماً أو غير صحيح.' },
  goHome: { en: 'Go to Home', ar: 'إلى الرئيسية' },
});

export function NotFoundPage(): ReactNode {
  const t = useMessages();
  return (
    <Screen title="">
      <EmptyState
        title={t('title')}
        message={t('message')}
        action={{ label: t('goHome'), onPress: goHome }}
      />
    </Screen>
  );
}
