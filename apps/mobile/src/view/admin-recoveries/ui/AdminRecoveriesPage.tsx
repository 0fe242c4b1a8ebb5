import { type RecoveryDetails, recoveryQueue } from '@qamariya/contracts/recovery';
import { formatPhone } from '@qamariya/contracts/text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  ApplicationDetails,
  MediaGrid,
  PrivateVideo,
  SpokenDigitsRow,
} from '~/entity/verification';
import { Banner, Card, DetailRow, Section } from '~/shared/ui';
import { ReviewQueue } from '~/widget/review-queue';

import { useMessages } from '../model/messages';

function RecoveryCase({ details }: { details: RecoveryDetails }): ReactNode {
  const t = useMessages();
  const { videoRef, spokenDigits, accountPhone, newPhone, isKnownDevice, application } = details;

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <View className="grow basis-52">
          <PrivateVideo id={videoRef} label={t('newVideo')} />
        </View>
        <View className="shrink grow-[3] basis-72 gap-3">
          <Card>
            <SpokenDigitsRow digits={spokenDigits} />
            <DetailRow label={t('accountPhone')}>{formatPhone(accountPhone)}</DetailRow>
            {newPhone !== null && (
              <DetailRow label={t('newPhone')}>{formatPhone(newPhone)}</DetailRow>
            )}
          </Card>
          <Banner
            icon={Smartphone}
            tone={isKnownDevice ? 'brand' : 'amber'}
            message={t(isKnownDevice ? 'knownDevice' : 'unknownDevice')}
          />
        </View>
      </View>
      <Banner message={t('recoveryEffect')} />
      {application ? (
        <>
          <Section title={t('onFile')}>
            <MediaGrid application={application} />
          </Section>
          <ApplicationDetails application={application} />
        </>
      ) : (
        <Banner tone="amber" message={t('noFile')} />
      )}
    </>
  );
}

export function AdminRecoveriesPage(): ReactNode {
  const t = useMessages();
  return (
    <ReviewQueue
      queue={recoveryQueue}
      icon={KeyRound}
      searchLabel={t('search')}
      renderDetails={({ details }) => <RecoveryCase details={details} />}
    />
  );
}
