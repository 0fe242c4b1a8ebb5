import type { RecentReceiver } from '@qamariya/contracts/remittances';
import { formatPhone } from '@qamariya/contracts/text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { useRemittanceLabels } from '~/entity/remittance';
import { SelectField } from '~/shared/form';
import { OfflineBanner } from '~/shared/query';
import { Button, ListRow, Section, StepScreen, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { Destination } from '../model/networks';
import type { SendStepProps } from '../model/stepProps';
import { useRecentReceivers } from '../model/useRecentReceivers';
import { NetworkList } from './NetworkList';

interface DestinationStepProps extends SendStepProps {
  destinations: Destination[];
  onSelectRecent: (receiver: RecentReceiver) => void;
}

export function DestinationStep({
  position,
  draft,
  destinations,
  onSelectRecent,
  onContinue,
  ...choice
}: DestinationStepProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const getLabel = useRemittanceLabels();
  const recentReceivers = useRecentReceivers();

  return (
    <StepScreen
      position={position}
      question={t('destinationQuestion')}
      hasUnsavedInput={draft.receiverName !== '' || draft.receiverPhone !== ''}
      footer={
        <>
          <OfflineBanner />
          <Button label={common('continue')} onPress={onContinue} />
        </>
      }>
      <SelectField
        label={getLabel('country')}
        options={destinations.map(({ code, name }) => ({ value: code, label: name }))}
        value={choice.destination.code}
        onChange={(country) => choice.onChange({ country, partnerId: null })}
      />
      <NetworkList title={t('sendThrough')} {...choice} />
      {recentReceivers.length > 0 && (
        <Section title={t('recent')}>
          {recentReceivers.map((receiver) => (
            <ListRow
              key={receiver.receiverPhone}
              icon={UserRound}
              title={receiver.receiverName}
              subtitle={formatPhone(receiver.receiverPhone)}
              onPress={() => onSelectRecent(receiver)}
            />
          ))}
        </Section>
      )}
    </StepScreen>
  );
}
