import { refundEndpoints } from '@qamariya/contracts/refunds';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PrivatePhoto } from '~/shared/photo';
import { Button, Sheet } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** A private photo is never cached, so each one is downloaded only when it is opened. */
export function RefundPhotos({ photoIds }: { photoIds: readonly string[] }): ReactNode {
  const t = useMessages();
  const [openId, setOpenId] = useState<string>();
  const getLabel = (index: number): string => t('photo', { number: index + 1 });

  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((id, index) => (
        <Button
          key={id}
          label={getLabel(index)}
          icon={ImageIcon}
          variant="neutral"
          compact
          onPress={() => setOpenId(id)}
        />
      ))}
      {openId && (
        <Sheet title={getLabel(photoIds.indexOf(openId))} onClose={() => setOpenId(undefined)}>
          <PrivatePhoto
            id={openId}
            endpoint={refundEndpoints.getPhoto}
            className="aspect-square w-full rounded-2xl"
          />
        </Sheet>
      )}
    </View>
  );
}
