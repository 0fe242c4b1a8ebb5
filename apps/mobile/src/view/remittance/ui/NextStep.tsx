import type { Remittance } from '@qamariya/contracts/remittances';
import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** What the viewer of an open remittance does next: pass on their name, or collect it. */
export function NextStep({ remittance }: { remittance: Remittance }): ReactNode {
  const t = useMessages();

  if (remittance.direction === 'sent') {
    return (
      <View className="rounded-xl bg-amber-50 px-3.5 py-2">
        <Text variant="caption" tone="amber" align="center">
          {t('passOnName')}
        </Text>
        <Text variant="label" align="center" selectable>
          {remittance.senderName}
        </Text>
      </View>
    );
  }
  if (remittance.isOutbound) return null;
  return (
    <Button
      label={t('collect')}
      icon={ArrowDownLeft}
      onPress={() => router.replace(`/receive?code=${remittance.trackingCode}`)}
    />
  );
}
