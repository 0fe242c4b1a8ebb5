import { isolateText } from '@qamariya/contracts/language';
import { remittanceEndpoints } from '@qamariya/contracts/remittances';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { defineMessages, useFormatters, useLanguage } from '~/shared/i18n';
import { QueryView } from '~/shared/query';
import { Amount, ListRow, Section } from '~/shared/ui';

const useMessages = defineMessages({
  waiting: { en: 'Waiting for you', ar: 'حوالات بانتظارك' },
  from: { en: 'From {{name}}', ar: 'من {{name}}' },
});

/** The newest uncollected remittances sent to the user's phone. Renders nothing when there is none. */
export function WaitingList({
  showsError,
  onSelect,
}: {
  showsError?: boolean;
  onSelect: (trackingCode: string) => void;
}): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const incoming = useEndpointQuery(remittanceEndpoints.listIncoming, {});
  const remittances = incoming.data?.items ?? [];
  if (showsError && incoming.isLoadingError)
    return (
      <Section title={t('waiting')}>
        <QueryView query={incoming} />
      </Section>
    );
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
