import KeyRound from 'lucide-react-native/icons/key-round';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { type ReactNode, useEffect, useState } from 'react';

import { PhoneCodeSteps, useRecoveryCodeStore } from '~/entity/user';
import { Banner, Card, Divider, ListRow, StepScreen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { NewCredentialSteps } from './NewCredentialSteps';

type Cause = 'forgottenPin' | 'lostPhone';

/** Every step before the video. */
export function StartSteps(): ReactNode {
  const t = useMessages();
  const [initialCode] = useState(useRecoveryCodeStore.getState().checkedCode);
  const [cause, setCause] = useState<Cause | undefined>(initialCode && 'forgottenPin');
  useEffect(() => useRecoveryCodeStore.setState({ checkedCode: undefined }), []);

  const isPhoneLost = cause === 'lostPhone';
  const flow = { title: t('title'), stepCount: isPhoneLost ? 7 : 6 };

  if (!cause) {
    return (
      <StepScreen
        position={{ ...flow, step: 1 }}
        question={t('causeQuestion')}
        hint={t('causeHint')}>
        <Card className="py-2">
          <ListRow
            icon={KeyRound}
            tone="brand"
            title={t('forgottenPin')}
            subtitle={t('forgottenPinHint')}
            onPress={() => setCause('forgottenPin')}
          />
          <Divider />
          <ListRow
            icon={PhoneOff}
            tone="sky"
            title={t('lostPhone')}
            subtitle={t('lostPhoneHint')}
            onPress={() => setCause('lostPhone')}
          />
        </Card>
        <Banner message={t('process')} />
      </StepScreen>
    );
  }
  return (
    <PhoneCodeSteps
      position={{ ...flow, step: 2, onBack: () => setCause(undefined) }}
      question={t(isPhoneLost ? 'newPhoneQuestion' : 'accountPhoneQuestion')}
      initialCode={isPhoneLost ? undefined : initialCode}
      renderNextSteps={(checkedCode, position) => (
        <NewCredentialSteps
          position={position}
          checkedCode={checkedCode}
          isPhoneLost={isPhoneLost}
        />
      )}
    />
  );
}
