import type { LedgerCheck } from '@qamariya/contracts/books';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useFormatters } from '~/shared/i18n';
import { ListRow } from '~/shared/ui';

import { useBooksMessages } from '../model/messages';

interface LedgerCheckRowProps {
  /** Undefined before the first check. */
  check: LedgerCheck | undefined;
  onPress?: () => void;
}

export function LedgerCheckRow({ check, onPress }: LedgerCheckRowProps): ReactNode {
  const t = useBooksMessages();
  const { formatRecent } = useFormatters();
  if (!check)
    return (
      <ListRow
        icon={Shield}
        title={t('notChecked')}
        subtitle={t('checkSchedule')}
        onPress={onPress}
      />
    );

  const hasPassed = check.differenceCount === 0;
  return (
    <ListRow
      icon={hasPassed ? ShieldCheck : ShieldAlert}
      tone={hasPassed ? 'brand' : 'ruby'}
      title={hasPassed ? t('checkPassed') : t('checkFailed', { count: check.differenceCount })}
      subtitle={t('checkedAt', { time: formatRecent(check.createdAt) })}
      onPress={onPress}
    />
  );
}
