import { isolateLtr } from '@qamariya/contracts/language';
import type { ReactNode } from 'react';

import { DetailRow } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function SpokenDigitsRow({ digits }: { digits: string }): ReactNode {
  const t = useMessages();
  return <DetailRow label={t('spokenDigits')}>{isolateLtr([...digits].join(' '))}</DetailRow>;
}
