import type { QueueCase } from '@qamariya/contracts/queues';
import type { ReactNode } from 'react';

import { useFormatters } from '~/shared/i18n';
import { Badge, type IconComponent, ListRow } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { CaseBadge } from './CaseBadge';

interface CaseRowProps {
  reviewCase: QueueCase;
  icon: IconComponent;
  selected: boolean;
  onPress: () => void;
}

export function CaseRow({ reviewCase, ...row }: CaseRowProps): ReactNode {
  const t = useMessages();
  const { formatElapsed, formatRecent } = useFormatters();
  const { title, subtitle, status, flagCount, createdAt } = reviewCase;
  const isOpen = status === 'pending';
  const time = isOpen
    ? t('waitingFor', { duration: formatElapsed(createdAt) })
    : formatRecent(createdAt);
  const flagBadge = flagCount ? (
    <Badge label={t('flags', { count: flagCount })} tone="amber" />
  ) : null;

  return (
    <ListRow
      {...row}
      title={title}
      subtitle={subtitle ? `${subtitle}\n${time}` : time}
      trailing={isOpen ? flagBadge : <CaseBadge status={status} />}
    />
  );
}
