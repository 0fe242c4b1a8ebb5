import type { QueueCase } from '@qamariya/contracts/queues';
import { formatPhone } from '@qamariya/contracts/text';
import { type KycDetails, VERIFICATION_ITEM_NAMES } from '@qamariya/contracts/verification';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ApplicationDetails, MediaGrid, SpokenDigitsRow } from '~/entity/verification';
import { useFormatters, useLanguage } from '~/shared/i18n';
import {
  Banner,
  Button,
  DetailRow,
  Section,
  Text,
  Timeline,
  type TimelineStep,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';
import { RequestItemSheet } from './RequestItemSheet';

function EarlierDecisions({ decisions }: { decisions: KycDetails['earlierDecisions'] }): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const steps = decisions.map(({ isApproved, requestedItem, reason, decidedAt }): TimelineStep => ({
    label: requestedItem
      ? t('askedAgain', { item: VERIFICATION_ITEM_NAMES[requestedItem][language] })
      : t(isApproved ? 'approved' : 'rejected'),
    state: isApproved ? 'done' : 'failed',
    note: reason ?? undefined,
    time: decidedAt ? formatRecent(decidedAt) : undefined,
  }));
  return (
    <Section title={t('earlierDecisions')}>
      <Timeline steps={steps} />
    </Section>
  );
}

export function KycCase({
  reviewCase,
  onDecided,
}: {
  reviewCase: QueueCase & { details: KycDetails };
  onDecided: () => void;
}): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const [isRequesting, setIsRequesting] = useState(false);
  const { details, status } = reviewCase;
  const isRegistrationOnly = !details.documentType && !details.selfieRef && !details.videoRef;

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="small" tone="muted" className="shrink">
          {t('submission', { number: details.earlierDecisions.length + 1 })}
        </Text>
        {status === 'pending' && (
          <Button
            label={t('askAgain')}
            icon={RotateCw}
            variant="neutral"
            compact
            onPress={() => setIsRequesting(true)}
          />
        )}
      </View>
      <MediaGrid application={details} />
      {details.flags.map(({ kind, count }) => (
        <Banner
          key={kind}
          tone="amber"
          icon={TriangleAlert}
          message={t(kind, { accounts: t('otherAccounts', { count }) })}
        />
      ))}
      {isRegistrationOnly && <Banner message={t('registrationOnly')} />}
      <ApplicationDetails application={details}>
        <DetailRow label={common('phone')}>{formatPhone(details.phone)}</DetailRow>
        {details.previousName !== null && (
          <DetailRow label={t('previousName')}>{details.previousName}</DetailRow>
        )}
        {details.spokenDigits !== null && <SpokenDigitsRow digits={details.spokenDigits} />}
      </ApplicationDetails>
      {details.earlierDecisions.length > 0 && (
        <EarlierDecisions decisions={details.earlierDecisions} />
      )}
      {isRequesting && (
        <RequestItemSheet
          reviewCase={reviewCase}
          onRequested={onDecided}
          onClose={() => setIsRequesting(false)}
        />
      )}
    </>
  );
}
