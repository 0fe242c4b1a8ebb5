import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors } from '~/shared/theme';

export function QrCode({
  value,
  label,
  size = 156,
}: {
  value: string;
  label: string;
  size?: number;
}): ReactNode {
  return (
    <View accessible role="img" aria-label={label} className="self-center bg-white p-2">
      <QRCode value={value} size={size} color={colors.brand[900]} />
    </View>
  );
}
