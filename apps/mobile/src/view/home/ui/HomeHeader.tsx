import { HOUR_MS } from '@qamariya/contracts/time';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { QrScannerSheet } from '~/shared/camera';
import { useNow } from '~/shared/lib';
import { useSessionUser } from '~/shared/session';
import { IconButton, Mark, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { NoticeBell } from './NoticeBell';

const SCANNABLE_PATHS = ['/transfer', '/receive'];

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactNode {
  const t = useMessages();
  const user = useSessionUser();
  const hour = new Date(useNow(HOUR_MS)).getHours();
  const [isScanning, setIsScanning] = useState(false);

  return (
    <View className="flex-row items-center gap-3 pt-4">
      <Mark width={46} />
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {t(getDayPeriod(hour))}
        </Text>
        <Text role="heading" variant="label" numberOfLines={2}>
          {user?.fullName}
        </Text>
      </View>
      <IconButton icon={ScanLine} label={t('scan')} onPress={() => setIsScanning(true)} />
      <NoticeBell />
      {isScanning && (
        <QrScannerSheet
          paths={SCANNABLE_PATHS}
          onScan={({ path, params }) => router.push({ pathname: path, params })}
          onClose={() => setIsScanning(false)}
        />
      )}
    </View>
  );
}
