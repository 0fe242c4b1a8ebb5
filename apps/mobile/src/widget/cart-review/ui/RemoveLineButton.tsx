import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { type CartLine, removeFromCart } from '~/entity/cart';
import { IconButton } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function RemoveLineButton({ line }: { line: CartLine }): ReactNode {
  const t = useMessages();
  return (
    <IconButton
      icon={Trash}
      label={t('remove', { title: line.title })}
      tone="muted"
      background="none"
      onPress={() => removeFromCart(line)}
    />
  );
}
