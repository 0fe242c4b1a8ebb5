import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { callPhone } from '~/shared/device';
import { IconButton } from '~/shared/ui';

/** Renders nothing when there is no `phone`. */
export function CallButton({ phone, label }: { phone: string | null; label: string }): ReactNode {
  if (!phone) return null;
  return (
    <IconButton
      icon={Phone}
      label={label}
      tone="brand"
      background="brand"
      onPress={() => callPhone(phone)}
    />
  );
}
