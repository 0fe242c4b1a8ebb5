import { CameraView } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { defineMessages } from '~/shared/i18n';
import { parseQrLink, type QrLink } from '~/shared/qr';
import { Banner, Sheet } from '~/shared/ui';

import { prepareDecoder } from './prepareDecoder';
import { useCameraAccess } from './useCameraAccess';

const useMessages = defineMessages({
  title: { en: 'Scan a QR code', ar: 'امسح رمز QR' },
  unavailable: {
    en: 'The camera is not available. Type the code or number instead.',
    ar: 'الكاميرا غير متاحة. اكتب الرمز أو الرقم بدلاً من مسحه.',
  },
  wrongCode: { en: 'This is not the right kind of QR code.', ar: 'هذا ليس رمز QR المطلوب هنا.' },
});

interface QrScannerSheetProps {
  /** The paths of the links to accept. See `buildQrLink`. */
  paths: readonly string[];
  /** Called once, for the first accepted link. */
  onScan: (link: QrLink) => void;
  onClose: () => void;
}

export function QrScannerSheet({ paths, onScan, onClose }: QrScannerSheetProps): ReactNode {
  const t = useMessages();
  const { status, markUnavailable } = useCameraAccess();
  const [isDecoderReady, setIsDecoderReady] = useState(false);
  const [hasSeenWrongCode, setHasSeenWrongCode] = useState(false);
  const hasScanned = useRef(false);

  useEffect(() => void prepareDecoder().then(() => setIsDecoderReady(true)), []);

  function handleScan({ data }: { data: string }): void {
    if (hasScanned.current) return;
    const link = parseQrLink(data);
    if (!link || !paths.includes(link.path)) return setHasSeenWrongCode(true);
    hasScanned.current = true;
    onClose();
    onScan(link);
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      {status === 'unavailable' ? (
        <Banner tone="amber" icon={CameraOff} message={t('unavailable')} />
      ) : (
        <View className="aspect-square overflow-hidden rounded-3xl bg-ink-900">
          {status === 'granted' && isDecoderReady && (
            <CameraView
              style={{ flex: 1 }}
              facing="back"
              barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
              onBarcodeScanned={handleScan}
              onMountError={markUnavailable}
            />
          )}
          <View className="absolute inset-10 rounded-3xl border-[3px] border-glass-green" />
        </View>
      )}
      {hasSeenWrongCode && <Banner tone="amber" message={t('wrongCode')} />}
    </Sheet>
  );
}
