import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';

import { defineMessages } from '~/shared/i18n';
import type { QrLink } from '~/shared/qr';
import { Button } from '~/shared/ui';

import { QrScannerSheet } from './QrScannerSheet';

const useMessages = defineMessages({ scan: { en: 'Scan QR', ar: 'مسح رمز QR' } });

interface ScanButtonProps {
  paths: readonly string[];
  onScan: (link: QrLink) => void;
  className?: string;
}

export function ScanButton({ className, ...scanner }: ScanButtonProps): ReactNode {
  const t = useMessages();
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <Button
        label={t('scan')}
        icon={ScanLine}
        variant="secondary"
        compact
        className={className}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && <QrScannerSheet {...scanner} onClose={() => setIsScanning(false)} />}
    </>
  );
}
