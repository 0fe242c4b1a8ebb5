import { formatPhone } from '@qamariya/contracts/text';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BranchList, useBranches } from '~/entity/branch';
import { OfflineBanner } from '~/shared/query';
import { useSessionUser } from '~/shared/session';
import { Card, IconButton, ListRow, Screen, Section, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { FromAbroadRow } from './FromAbroadRow';
import { OpenVouchers } from './OpenVouchers';

export function AddMoneyPage(): ReactNode {
  const t = useMessages();
  const user = useSessionUser();
  const branches = useBranches();
  const hasNoBranch = branches.data?.items.length === 0;

  return (
    <Screen title={t('title')}>
      {branches.data && <OfflineBanner />}
      {user && user.country !== 'YE' && <FromAbroadRow country={user.country} />}
      <Card tone="brand">
        <View className="gap-0.5">
          <Text role="heading" variant="heading">
            {t('depositTitle')}
          </Text>
          <Text variant="small" tone="muted">
            {t('depositHint')}
          </Text>
        </View>
        <View className="flex-row items-center gap-3 rounded-xl bg-white px-4 py-2.5">
          <View className="flex-1">
            <Text variant="caption" tone="muted">
              {t('yourNumber')}
            </Text>
            <Text variant="label">{formatPhone(user?.phone ?? '')}</Text>
          </View>
          <IconButton
            icon={QrCode}
            label={t('showQr')}
            background="accent"
            onPress={() => router.push('/my-qr')}
          />
        </View>
      </Card>
      {!hasNoBranch && (
        <ListRow
          icon={Banknote}
          tone="amber"
          title={t('withdraw')}
          subtitle={t('withdrawHint')}
          onPress={() => router.push('/cash/withdraw')}
        />
      )}
      <OpenVouchers />
      <Section title={t('branches')}>
        <BranchList />
      </Section>
    </Screen>
  );
}
