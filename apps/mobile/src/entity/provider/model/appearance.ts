import type { ProviderKind } from '@qamariya/contracts/billing';
import { isolateLtr } from '@qamariya/contracts/language';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';

import type { IconComponent } from '~/shared/ui';

export const PROVIDER_ICONS: Record<ProviderKind, IconComponent> = {
  mobile: Smartphone,
  fixed_line: Phone,
  internet: Wifi,
};

/** Groups the digits as people read them out: "771 234 567" or "01 234 567". */
export function formatAccountNo(accountNo: string): string {
  return (
    accountNo && isolateLtr(accountNo.replace(/^(0\d|\d{3})(\d{3})(\d+)$/, '$1\u00a0$2\u00a0$3'))
  );
}
