import { getLineKey } from '@qamariya/contracts/orders';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useJobs } from '~/entity/courier';
import { OrderLineRow, useOrderMessages } from '~/entity/order';
import { useFormatters } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { OfflineBanner, QueryView } from '~/shared/query';
import { Card, DetailRow, EmptyState, Screen, Section } from '~/shared/ui';
import { JobActions, JobBadge } from '~/widget/job-actions';
import { JobDetails } from '~/widget/job-details';

import { useMessages } from '../model/messages';

function returnToJobs(): void {
  goBack('/courier');
}

/** Reads the job from the stored list, so that it opens without a connection. */
export function JobPage(): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const { formatMoney, formatRecent } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, jobs } = useJobs();
  const job = jobs.find((candidate) => candidate.id === id && candidate.stage !== 'closed');

  if (!job)
    return (
      <Screen title={t('title')}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              title={t('jobGone')}
              message={t('jobGoneHint')}
              action={{ label: t('showJobs'), onPress: returnToJobs }}
            />
          )}
        </QueryView>
      </Screen>
    );
  return (
    <Screen
      title={orderText('order', { number: job.number })}
      actions={<JobBadge job={job} />}
      footer={<JobActions key={job.id} job={job} onFinished={returnToJobs} />}>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <Card className="pt-2">
        <JobDetails job={job} />
      </Card>
      <Section title={t('contents')}>
        {job.items.map((line) => (
          <OrderLineRow key={getLineKey(line)} line={line} />
        ))}
      </Section>
      <Card tone="ink">
        <DetailRow label={t('dueAt')}>{formatRecent(job.dueAt)}</DetailRow>
        <DetailRow label={t('pay')}>{formatMoney(job.courierPay)}</DetailRow>
      </Card>
    </Screen>
  );
}
