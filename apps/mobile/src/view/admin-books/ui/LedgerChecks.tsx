import {
  ACCOUNT_NAMES,
  booksEndpoints,
  type LedgerCheck,
  type LedgerDifference,
} from '@qamariya/contracts/books';
import { formatReference } from '@qamariya/contracts/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LedgerCheckRow } from '~/entity/books';
import { useEndpointMutation, useEndpointQuery } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { QueryView, SubmitFooter } from '~/shared/query';
import {
  Amount,
  Button,
  Card,
  DetailRow,
  Section,
  showToast,
  Text,
  useCommonMessages,
} from '~/shared/ui';

import { useInvariantLabels, useMessages } from '../model/messages';

const LISTED_CHECK_COUNT = 10;
const POLL_INTERVAL_MS = 2000;

function DifferenceCard({ difference }: { difference: LedgerDifference }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const getInvariantLabel = useInvariantLabels();
  const language = useLanguage();
  const { invariant, account, subjectId, currency } = difference;

  return (
    <Card tone="ruby">
      <Text variant="small" weight="semibold" tone="ruby">
        {getInvariantLabel(invariant, { account: account ? ACCOUNT_NAMES[account][language] : '' })}
      </Text>
      {subjectId !== null && (
        <DetailRow label={common('reference')}>{formatReference(subjectId)}</DetailRow>
      )}
      {(['expected', 'actual'] as const).map((side) => (
        <DetailRow key={side} label={t(side)}>
          <Amount amount={difference[side]} currency={currency} />
        </DetailRow>
      ))}
      {invariant === 'wallet' && (
        <Button
          label={t('openCustomer')}
          variant="text"
          compact
          onPress={() => router.push(`/admin/customers?customer=${subjectId}`)}
        />
      )}
    </Card>
  );
}

function LatestCheck({ check }: { check: LedgerCheck | undefined }): ReactNode {
  const t = useMessages();
  return (
    <Card>
      <LedgerCheckRow check={check} />
      {check && (
        <Text variant="small" tone="muted">
          {t('checkedCounts', { entries: check.entryCount, wallets: check.walletCount })}
        </Text>
      )}
      {check?.differences.map((difference, index) => (
        <DifferenceCard key={index} difference={difference} />
      ))}
    </Card>
  );
}

export function LedgerChecks(): ReactNode {
  const t = useMessages();
  const request = useEndpointMutation(booksEndpoints.requestCheck, {
    onSuccess: () => showToast(t('checkStarted')),
  });
  const query = useEndpointQuery(
    booksEndpoints.listChecks,
    { query: { limit: LISTED_CHECK_COUNT } },
    { getPollInterval: () => request.isSuccess && POLL_INTERVAL_MS }
  );

  return (
    <View className="max-w-md gap-3">
      <Text variant="small" tone="muted">
        {t('checksHint')}
      </Text>
      <QueryView query={query}>
        {({ items: [latestCheck, ...earlierChecks] }) => (
          <>
            <LatestCheck check={latestCheck} />
            <SubmitFooter
              label={t('checkNow')}
              action={request}
              onPress={() => request.mutate({})}
            />
            {earlierChecks.length > 0 && (
              <Section title={t('earlierChecks')}>
                {earlierChecks.map((check) => (
                  <LedgerCheckRow key={check.id} check={check} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryView>
    </View>
  );
}
