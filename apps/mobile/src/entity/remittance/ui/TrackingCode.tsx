import { formatTrackingCode } from '@qamariya/contracts/text';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { copyText } from '~/shared/device';
import { buildQrLink, QrCode } from '~/shared/qr';
import { IconButton, Text } from '~/shared/ui';

import { useMessages, useRemittanceLabels } from '../model/messages';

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
        <IconButton
          icon={Copy}
          label={t('copyCode')}
          tone="brand"
          background="none"
          onPress={() => copyText(code)}
        />
      </View>
    </View>
  );
}
