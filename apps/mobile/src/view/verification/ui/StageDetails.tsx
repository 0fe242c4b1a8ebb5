import { VERIFICATION_ITEM_NAMES, type VerificationStatus } from '@qamariya/contracts/verification';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { ApplicationDetails, VerificationCard } from '~/entity/verification';
import { useLanguage } from '~/shared/i18n';
import { Banner, Card, ListRow, Section, Timeline, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function StageDetails({ status }: { status: VerificationStatus }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { kycStatus, stage, reason, requestedItem, application } = status;

  return (
    <>
      <VerificationCard status={status} />
      {reason !== null && (
        <Banner
          title={
            requestedItem ? VERIFICATION_ITEM_NAMES[requestedItem][language] : common('reason')
          }
          message={reason}
        />
      )}
      {stage === 'in_review' && (
        <Card>
          <Timeline
            steps={[
              { label: t('sent'), state: 'done' },
              { label: t('reviewing'), state: 'current' },
              { label: t('result'), state: 'upcoming' },
            ]}
          />
        </Card>
      )}
      {kycStatus === 'verified' ? (
        <>
          {application && <ApplicationDetails application={application} />}
          <Banner message={t('updateNote')} />
        </>
      ) : (
        <Section title={t('benefits')}>
          <ListRow icon={ArrowUpRight} tone="brand" title={t('sendBenefit')} />
          <ListRow icon={InfinityIcon} tone="sky" title={t('limitBenefit')} />
          <ListRow icon={Store} tone="amber" title={t('sellBenefit')} />
        </Section>
      )}
      {stage === 'incomplete' && <Banner message={t('preparation')} />}
    </>
  );
}
