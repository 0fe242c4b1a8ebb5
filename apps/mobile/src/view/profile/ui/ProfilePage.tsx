import { formatPhone } from '@qamariya/contracts/text';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KycBadge, LanguageChoice, useProfileRefresh, useSignOutConfirmation } from '~/entity/user';
import { useSessionUser } from '~/shared/session';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  ReleaseNumber,
  Screen,
  Section,
  Text,
} from '~/shared/ui';

import { useMessages } from '../model/messages';
import { RoleAreas } from './RoleAreas';

export function ProfilePage(): ReactNode {
  const t = useMessages();
  const user = useSessionUser();
  const confirmSignOut = useSignOutConfirmation();
  useProfileRefresh();
  if (!user) return null;

  return (
    <Screen title={t('title')} topLevel>
      <Card tone="brand" className="flex-row items-center">
        <View className="flex-1">
          <Text variant="heading">{user.fullName}</Text>
          <Text variant="small" tone="muted">
            {formatPhone(user.phone)}
          </Text>
        </View>
        <IconButton
          icon={QrCode}
          label={t('myQr')}
          tone="brand"
          background="white"
          onPress={() => router.push('/my-qr')}
        />
      </Card>
      <Section title={t('account')}>
        <ListRow
          icon={BadgeCheck}
          title={t('identity')}
          trailing={<KycBadge status={user.kycStatus} />}
          onPress={() => router.push('/verification')}
        />
        <ListRow
          icon={KeyRound}
          title={t('changePin')}
          onPress={() => router.push('/change-pin')}
        />
        <ListRow icon={Banknote} title={t('cash')} onPress={() => router.push('/cash')} />
        <ListRow
          icon={FileSpreadsheet}
          title={t('statement')}
          onPress={() => router.push('/statement')}
        />
        <ListRow
          icon={Bell}
          title={t('notifications')}
          onPress={() => router.push('/notices/settings')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('myData')}
          subtitle={t('myDataHint')}
          onPress={() => router.push('/my-data')}
        />
        <ListRow
          icon={Trash}
          title={t('deleteData')}
          onPress={() => router.push('/delete-account')}
        />
        <ListRow icon={LifeBuoy} title={t('help')} onPress={() => router.push('/help')} />
      </Section>
      <RoleAreas roles={user.roles} />
      <Section title={t('language')}>
        <LanguageChoice />
      </Section>
      <Button label={t('signOut')} variant="danger" onPress={confirmSignOut} />
      <ReleaseNumber />
    </Screen>
  );
}
