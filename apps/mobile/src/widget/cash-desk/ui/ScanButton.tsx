import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';

import { QrScannerSheet } from '~/shared/camera';
import type { QrLink } from '~/shared/qr';
import { Button } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface ScanButtonProps {
  paths: readonly string[];
  onScan: (link: QrLink) => void;
}

export function ScanButton(scanner: ScanButtonProps): ReactNode {
  const t = useMessages();
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <Button
        label={t('scan')}
        icon={ScanLine}
        variant="secondary"
        compact
        onPress={() => setIsScanning(true)}
      />
      {isScanning && <QrScannerSheet {...scanner} onClose={() => setIsScanning(false)} />}
    </>
  );
}
