import { formatTrackingCode } from '@qamariya/contracts/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { buildQrLink, QrCode } from '~/shared/qr';
import { Text } from '~/shared/ui';

import { useMessages, useRemittanceLabels } from '../model/messages';
import { CopyCodeButton } from './CopyCodeButton';

/** A tracking code with its QR code and a copy button. */
export function TrackingCode({ code }: { code: string }): ReactNode {
  const t = useMessages();
  const getLabel = useRemittanceLabels();
  return (
    <View className="-my-2">
      <QrCode value={buildQrLink('/receive', { code })} label={t('qrCode')} size={144} />
      <Text variant="caption" tone="muted" align="center">
        {getLabel('trackingCode')}
      </Text>
      <View className="flex-row items-center justify-center">
        <Text variant="heading" weight="bold" ltr selectable className="shrink tracking-[3px]">
          {formatTrackingCode(code)}
        </Text>
        <CopyCodeButton code={code} />
      </View>
    </View>
  );
}
