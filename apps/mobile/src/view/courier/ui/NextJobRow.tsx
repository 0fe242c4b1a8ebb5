import { isolateText } from '@qamariya/contracts/language';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';

import type { LocalJob } from '~/entity/courier';
import { STAGE_TONES, useDeliveryMessages } from '~/entity/delivery';
import { useOrderMessages } from '~/entity/order';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { ListRow } from '~/shared/ui';
import { JobBadge } from '~/widget/job-actions';

import { useMessages } from '../model/messages';

export function NextJobRow({ job, onPress }: { job: LocalJob; onPress: () => void }): ReactNode {
  const t = useMessages();
  const deliveryText = useDeliveryMessages();
  const orderText = useOrderMessages();
  const language = useLanguage();
  const { formatMoney, formatRecent } = useFormatters();
  const { stage } = job;
  const location =
    stage === 'assigned' ? isolateText(job.pickup.district, language) : deliveryText(stage);

  function describeNextStep(): string {
    if (stage === 'returning') return t('returnJob');
    const nextAttemptAt = job.attempts.at(-1)?.nextAttemptAt;
    if (stage === 'in_transit' && nextAttemptAt)
      return deliveryText('nextAttempt', { time: formatRecent(nextAttemptAt) });
    return t(job.payMethod === 'cod' ? 'cashJob' : 'walletJob', {
      district: isolateText(job.dropOff.district, language),
      amount: formatMoney(job.cashDue),
    });
  }

  return (
    <ListRow
      icon={Package}
      tone={STAGE_TONES[stage]}
      title={`${orderText('order', { number: job.number })} · ${location}`}
      subtitle={describeNextStep()}
      trailing={job.hasUnsentReports ? <JobBadge job={job} /> : undefined}
      onPress={onPress}
    />
  );
}
