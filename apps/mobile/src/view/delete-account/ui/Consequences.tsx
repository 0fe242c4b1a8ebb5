import BookLock from 'lucide-react-native/icons/book-lock';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ListRow, Section } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function Consequences(): ReactNode {
  const t = useMessages();
  return (
    <Section title={t('consequences')}>
      <ListRow icon={Trash} tone="ruby" title={t('erased')} subtitle={t('erasedHint')} />
      <ListRow icon={BookLock} title={t('kept')} subtitle={t('keptHint')} />
      <ListRow icon={Phone} title={t('reusable')} subtitle={t('reusableHint')} />
    </Section>
  );
}
