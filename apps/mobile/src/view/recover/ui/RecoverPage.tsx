import { recoveryEndpoints } from '@qamariya/contracts/recovery';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';

import { callEndpoint } from '~/shared/api';
import { goHome } from '~/shared/lib';
import { useHasHydrated } from '~/shared/storage';
import { Banner, Button, Card, Screen, Timeline, useCommonMessages } from '~/shared/ui';
import { VideoCaptureStep } from '~/widget/capture';

import { setChallenge, useChallengeStore } from '../model/challengeStore';
import { useMessages } from '../model/messages';
import { StartSteps } from './StartSteps';

function SubmittedScreen(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  return (
    <Screen title={t('title')} footer={<Button label={common('done')} onPress={goHome} />}>
      <Banner tone="sky" icon={Hourglass} title={t('submitted')} message={t('reviewingNote')} />
      <Card>
        <Timeline
          steps={[
            { label: t('videoSent'), state: 'done' },
            { label: t('reviewing'), state: 'current' },
            { label: t('signInAgain'), note: t('holdNote'), state: 'upcoming' },
          ]}
        />
      </Card>
    </Screen>
  );
}

export function RecoverPage(): ReactNode {
  const t = useMessages();
  const { challenge } = useChallengeStore();
  const isRestored = useHasHydrated(useChallengeStore);
  const [isSubmitted, setIsSubmitted] = useState(false);

  if (!isRestored) return null;
  if (isSubmitted) return <SubmittedScreen />;
  if (!challenge) return <StartSteps />;

  const { token, spokenDigits, stepCount } = challenge;
  return (
    <VideoCaptureStep
      position={{ title: t('title'), step: stepCount, stepCount, onBack: () => setChallenge(null) }}
      spokenDigits={spokenDigits}
      uploadVideo={async (upload) => {
        await callEndpoint(recoveryEndpoints.submitVideo, { ...upload, body: { token } });
        setIsSubmitted(true);
        setChallenge(null);
      }}
    />
  );
}
