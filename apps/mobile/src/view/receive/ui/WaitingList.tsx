import { isolateText } from '@qamariya/contracts/language';
import { remittanceEndpoints } from '@qamariya/contracts/remittances';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { Amount, ListRow, Section } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** The newest uncollected remittances sent to the user's phone. Renders nothing when there is none. */
export function WaitingList({ onSelect }: { onSelect: (trackingCode: string) => void }): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const remittances = useEndpointQuery(remittanceEndpoints.listIncoming, {}).data?.items ?? [];
  if (remittances.length === 0) return null;

  return (
    <Section title={t('waiting')}>
      {remittances.map(({ trackingCode, senderName, amount, currency, createdAt }) => (
        <ListRow
          key={trackingCode}
          icon={ArrowDownLeft}
          tone="brand"
          title={t('from', { name: isolateText(senderName, language) })}
          subtitle={formatRecent(createdAt)}
          trailing={<Amount amount={amount} currency={currency} tone="brand" />}
          onPress={() => onSelect(trackingCode)}
        />
      ))}
    </Section>
  );
}
