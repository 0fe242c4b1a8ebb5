import { type BoardView, dispatchEndpoints, type Job } from '@qamariya/contracts/delivery';
import { isolateText } from '@qamariya/contracts/language';
import { MINUTE_MS } from '@qamariya/contracts/time';
import Package from 'lucide-react-native/icons/package';
import PackageX from 'lucide-react-native/icons/package-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useRouteFormatter } from '~/entity/coverage';
import { STAGE_TONES, StageBadge } from '~/entity/delivery';
import { useOrderMessages } from '~/entity/order';
import { useEndpointList } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { useDebouncedValue, useNow } from '~/shared/lib';
import { PagedList } from '~/shared/query';
import { EmptyState, ListRow, SearchField, Text, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { BoardJobSheet } from './BoardJobSheet';

function BoardJobRow({
  job,
  now,
  onPress,
}: {
  job: Job;
  now: number;
  onPress: () => void;
}): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const language = useLanguage();
  const { formatDuration } = useFormatters();
  const formatRoute = useRouteFormatter();
  const delayMs = now - Date.parse(job.dueAt);
  const route = formatRoute(job.pickup.governorate, job.dropOff.governorate);

  return (
    <ListRow
      icon={job.attempts.length > 0 ? PackageX : Package}
      tone={STAGE_TONES[job.stage]}
      title={orderText('order', { number: job.number })}
      subtitle={job.courierName ? `${route}\n${isolateText(job.courierName, language)}` : route}
      trailing={
        <View className="items-end gap-0.5">
          <StageBadge stage={job.stage} />
          {delayMs > 0 && (
            <Text variant="caption" tone="ruby">
              {t('lateBy', { duration: formatDuration(delayMs) })}
            </Text>
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

export function BoardJobList({
  view,
  pollIntervalMs,
}: {
  view: BoardView;
  pollIntervalMs: number;
}): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const now = useNow(MINUTE_MS);
  const [searchText, setSearchText] = useState('');
  const [selectedJob, setSelectedJob] = useState<Job>();
  const jobs = useEndpointList(
    dispatchEndpoints.listJobs,
    { query: { view, q: useDebouncedValue(searchText) } },
    { pollIntervalMs }
  );

  return (
    <>
      <View className="px-5 pb-1">
        <SearchField label={t('searchJobs')} value={searchText} onChange={setSearchText} />
      </View>
      <PagedList
        query={jobs}
        getKey={(job) => job.id}
        renderItem={(job) => (
          <BoardJobRow job={job} now={now} onPress={() => setSelectedJob(job)} />
        )}
        empty={
          searchText ? (
            <EmptyState title={common('noMatches')} />
          ) : (
            <EmptyState title={t('noJobs')} message={t('noJobsHint')} />
          )
        }
      />
      {selectedJob && (
        <BoardJobSheet
          job={jobs.data?.find(({ id }) => id === selectedJob.id) ?? selectedJob}
          onClose={() => setSelectedJob(undefined)}
        />
      )}
    </>
  );
}
