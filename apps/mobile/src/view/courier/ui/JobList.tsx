import { MINUTE_MS } from '@qamariya/contracts/time';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LocalJob } from '~/entity/courier';
import { JOB_PATH } from '~/entity/delivery';
import { useOrderMessages } from '~/entity/order';
import { useNow } from '~/shared/lib';
import { Icon, ListRow, Section, Text, Touchable } from '~/shared/ui';
import { JobActions, JobBadge } from '~/widget/job-actions';
import { JobDetails } from '~/widget/job-details';

import { sortOpenJobs } from '../model/jobOrder';
import { useMessages } from '../model/messages';
import { NextJobRow } from './NextJobRow';
import { ParcelScanner } from './ParcelScanner';

function openJob({ id }: LocalJob): void {
  router.push({ pathname: JOB_PATH, params: { id } });
}

function CurrentJobCard({ job }: { job: LocalJob }): ReactNode {
  const orderText = useOrderMessages();
  return (
    <View className="gap-2 rounded-2xl border-[1.5px] border-brand-600 px-4 pb-3 pt-1.5">
      <Touchable
        onPress={() => openJob(job)}
        className="-mb-2 min-h-11 flex-row items-center gap-1">
        <Text variant="label" className="flex-1">
          {orderText('order', { number: job.number })}
        </Text>
        <JobBadge job={job} />
        <Icon icon={ChevronRight} size={20} tone="muted" mirrored />
      </Touchable>
      <JobDetails job={job} />
      <JobActions job={job} />
    </View>
  );
}

export function JobList({ jobs }: { jobs: LocalJob[] }): ReactNode {
  const t = useMessages();
  const orderText = useOrderMessages();
  const [currentJob, ...nextJobs] = sortOpenJobs(jobs, useNow(MINUTE_MS));
  const unsentDeliveries = jobs.filter(({ stage }) => stage === 'closed');

  return (
    <>
      {currentJob && <CurrentJobCard key={currentJob.id} job={currentJob} />}
      {jobs.some(({ stage }) => stage === 'assigned') && (
        <ParcelScanner jobs={jobs} onOpenJob={openJob} />
      )}
      {nextJobs.length > 0 && (
        <Section title={t('nextJobs')}>
          {nextJobs.map((job) => (
            <NextJobRow key={job.id} job={job} onPress={() => openJob(job)} />
          ))}
        </Section>
      )}
      {unsentDeliveries.length > 0 && (
        <Section title={t('finishedJobs')}>
          {unsentDeliveries.map((job) => (
            <ListRow
              key={job.id}
              icon={PackageCheck}
              tone="brand"
              title={orderText('order', { number: job.number })}
              trailing={<JobBadge job={job} />}
            />
          ))}
        </Section>
      )}
    </>
  );
}
