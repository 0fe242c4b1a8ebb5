import { type Ad, adEndpoints } from '@qamariya/contracts/ads';
import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { AdCard, AdStatusBadge, AdTerms } from '~/entity/ad';
import { useEndpointMutation, useEndpointQuery } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { QueryView, SubmitFooter } from '~/shared/query';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  ProgressBar,
  requestConfirmation,
  Screen,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';
import { AdStatistics } from './AdStatistics';

function BudgetCard({ ad }: { ad: Ad }): ReactNode {
  const t = useMessages();
  const { formatMoney } = useFormatters();
  return (
    <Card tone="ink">
      <DetailRow label={t('spent')}>{formatMoney(ad.spent)}</DetailRow>
      <ProgressBar label={t('spent')} fraction={ad.spent / ad.budget} />
      <DetailRow label={t(ad.endCause ? 'refunded' : 'remaining')}>
        {formatMoney(ad.budget - ad.spent)}
      </DetailRow>
    </Card>
  );
}

export function AdPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatMoney } = useFormatters();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const adQuery = useEndpointQuery(adEndpoints.get, { params });
  const stop = useEndpointMutation(adEndpoints.stop);
  const ad = adQuery.data;

  async function confirmStop({ budget, spent }: Ad): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('stopQuestion'),
      message: t('stopMessage', { amount: formatMoney(budget - spent) }),
      confirmLabel: t('stop'),
      destructive: true,
    });
    if (isConfirmed) stop.mutate({ params });
  }

  return (
    <Screen
      title={t('adTitle')}
      actions={ad && <AdStatusBadge ad={ad} />}
      onRefresh={adQuery.refetch}
      footer={
        ad?.endCause ? (
          <Button label={t('newAd')} onPress={() => router.push('/ads/new')} />
        ) : (
          ad?.actions.includes('stop') && (
            <SubmitFooter
              label={t('stop')}
              variant="danger"
              action={stop}
              onPress={() => confirmStop(ad)}
            />
          )
        )
      }>
      <QueryView query={adQuery} />
      {ad && (
        <>
          <AdCard ad={ad} />
          {ad.status === 'pending' && <Banner icon={Clock} message={t('inReview')} />}
          {ad.status === 'live' && !ad.isTargetAvailable && (
            <Banner tone="amber" message={t('targetUnavailable')} />
          )}
          {ad.reason ? <Banner tone="ruby" title={common('reason')} message={ad.reason} /> : null}
          {ad.days.length > 0 && <AdStatistics ad={ad} />}
          {ad.status !== 'pending' && <BudgetCard ad={ad} />}
          <AdTerms ad={ad} />
        </>
      )}
    </Screen>
  );
}
