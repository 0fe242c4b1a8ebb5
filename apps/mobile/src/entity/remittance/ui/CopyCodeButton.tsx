import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { copyText } from '~/shared/device';
import { IconButton } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function CopyCodeButton({ code }: { code: string }): ReactNode {
  const t = useMessages();
  return (
    <IconButton
      icon={Copy}
      label={t('copyCode')}
      tone="brand"
      background="none"
      onPress={() => copyText(code)}
    />
  );
}
