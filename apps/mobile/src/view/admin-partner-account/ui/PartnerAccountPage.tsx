import { booksEndpoints } from '@qamariya/contracts/books';
import { isolateText } from '@qamariya/contracts/language';
import { useLocalSearchParams, usePathname } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { type ReactNode, useState } from 'react';

import { PartnerBalances } from '~/entity/books';
import { useEndpointList, useEndpointQuery } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { ErrorBanner, PagedList } from '~/shared/query';
import { Amount, Button, Card, EmptyState, ListRow, Screen, Text } from '~/shared/ui';
import { SettlementSheet } from '~/widget/settlement';

import { useMessages } from '../model/messages';

/** The route's `id` is the id of a partner, or `billers`. */
export function PartnerAccountPage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const pathname = usePathname();
  const { formatRecent } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  const ownerId = id === 'billers' ? undefined : id;
  const [isRecording, setIsRecording] = useState(false);
  const positions = useEndpointQuery(booksEndpoints.listPartnerPositions, {});
  const settlements = useEndpointList(booksEndpoints.listSettlements, { query: { ownerId } });
  const partner = positions.data?.items.find(
    (position) => (position.id ?? position.account) === id
  );
  const firstBalance = partner?.balances[0] ?? { amount: 0, currency: 'YER' };

  const header = partner ? (
    <>
      <Card tone="ink">
        <PartnerBalances balances={partner.balances} />
      </Card>
      <Text role="heading" variant="label" className="mt-2">
        {t('settlements')}
      </Text>
    </>
  ) : (
    settlements.data && <ErrorBanner error={positions.error} />
  );

  return (
    <Screen
      title={partner?.name ?? t('settlements')}
      scroll={false}
      footer={
        partner && <Button label={t('recordSettlement')} onPress={() => setIsRecording(true)} />
      }>
      <PagedList
        query={settlements}
        header={header}
        getKey={(settlement) => settlement.id}
        renderItem={({ direction, amount, currency, reference, createdAt }) => (
          <ListRow
            icon={direction === 'paid' ? ArrowUpRight : ArrowDownLeft}
            tone={direction === 'paid' ? 'amber' : 'brand'}
            title={t(direction)}
            subtitle={`${isolateText(reference, language)}\n${formatRecent(createdAt)}`}
            trailing={<Amount amount={amount} currency={currency} />}
          />
        )}
        empty={<EmptyState title={t('noSettlements')} message={t('noSettlementsHint')} />}
      />
      {partner && isRecording && (
        <SettlementSheet
          title={t('recordSettlement')}
          account={partner.account}
          owner={partner}
          defaults={{
            currency: firstBalance.currency,
            direction: firstBalance.amount < 0 ? 'received' : 'paid',
          }}
          resultPath={pathname}
          onClose={() => setIsRecording(false)}
        />
      )}
    </Screen>
  );
}
