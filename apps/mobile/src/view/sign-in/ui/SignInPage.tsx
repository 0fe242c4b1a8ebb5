import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhoneCodeSteps } from '~/entity/user';
import { ListRow } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { SignInPinSteps } from './SignInPinSteps';

export function SignInPage(): ReactNode {
  const t = useMessages();
  return (
    <PhoneCodeSteps
      position={{ title: t('signIn'), step: 1, stepCount: 3 }}
      question={t('phoneQuestion')}
      renderNextSteps={(checkedCode, position) => (
        <SignInPinSteps position={position} checkedCode={checkedCode} />
      )}>
      <View>
        <ListRow
          icon={ShieldCheck}
          title={t('notice')}
          subtitle={t('noticeHint')}
          onPress={() => router.push('/privacy-notice')}
        />
        <ListRow
          icon={KeyRound}
          title={t('recover')}
          subtitle={t('recoverHint')}
          onPress={() => router.push('/recover')}
        />
      </View>
    </PhoneCodeSteps>
  );
}
