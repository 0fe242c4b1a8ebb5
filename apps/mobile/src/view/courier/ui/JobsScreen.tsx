import type { Courier } from '@qamariya/contracts/delivery';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';

import { useCourierUpdate, useJobs, useUnsentCash } from '~/entity/courier';
import { CashCard, isNearCashLimit, useDeliveryMessages, VEHICLE_ICONS } from '~/entity/delivery';
import { queryClient, useIsOnline } from '~/shared/api';
import { ErrorBanner, OfflineBanner, QueryView } from '~/shared/query';
import { Banner, EmptyState, ListRow, Screen, Section, Switch, Text } from '~/shared/ui';

import { useApplicationMessages, useMessages } from '../model/messages';
import { JobList } from './JobList';
import { ReportBanners } from './ReportBanners';

export function JobsScreen({
  courier,
  earnedToday,
}: {
  courier: Courier;
  earnedToday: number;
}): ReactNode {
  const t = useMessages();
  const applicationText = useApplicationMessages();
  const deliveryText = useDeliveryMessages();
  const isOnline = useIsOnline();
  const { query, jobs } = useJobs();
  const dutyChange = useCourierUpdate();
  const cash = { cashInHand: courier.cashInHand + useUnsentCash(), cashLimit: courier.cashLimit };
  const { onDuty } = courier;
  const isSuspended = courier.status === 'suspended';
  const dutyHint = t(onDuty ? 'onDutyHint' : 'offDutyHint');

  const dutySwitch = (
    <>
      <Text variant="small" weight="semibold" tone={onDuty ? 'brand' : 'muted'}>
        {deliveryText(onDuty ? 'onDuty' : 'offDuty')}
      </Text>
      <Switch
        label={deliveryText('onDuty')}
        value={onDuty}
        disabled={!isOnline || dutyChange.isPending}
        onChange={(value) => dutyChange.mutate({ body: { onDuty: value } })}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      actions={!isSuspended && dutySwitch}
      onRefresh={() => queryClient.invalidateQueries()}>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <ErrorBanner error={dutyChange.error} />
      <ReportBanners />
      {isSuspended && <Banner tone="ruby" title={t('suspended')} message={courier.reason ?? ''} />}
      <CashCard {...cash} earnedToday={earnedToday} />
      {isNearCashLimit(cash) && <Banner tone="amber" icon={Banknote} message={t('nearLimit')} />}
      <QueryView query={query}>
        {({ nextCursor }) => (
          <>
            {jobs.length === 0 && (
              <EmptyState title={t('noJobs')} message={isSuspended ? undefined : dutyHint} />
            )}
            <JobList jobs={jobs} />
            {nextCursor !== null && <Banner message={t('moreJobs')} />}
          </>
        )}
      </QueryView>
      <Section title={t('account')}>
        <ListRow icon={Banknote} title={t('cash')} onPress={() => router.push('/courier/cash')} />
        <ListRow
          icon={ClipboardList}
          title={t('history')}
          onPress={() => router.push('/courier/history')}
        />
        {!isSuspended && (
          <ListRow
            icon={VEHICLE_ICONS[courier.vehicle]}
            title={applicationText('workArea')}
            onPress={() => router.push('/courier/area')}
          />
        )}
      </Section>
    </Screen>
  );
}
