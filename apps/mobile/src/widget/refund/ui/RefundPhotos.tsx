import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Photo } from '~/shared/photo';
import { Sheet, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** Thumbnails that open at full size. */
export function RefundPhotos({ photoIds }: { photoIds: readonly string[] }): ReactNode {
  const t = useMessages();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const getLabel = (index: number): string => t('photo', { number: index + 1 });

  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((id, index) => (
        <Touchable key={index} aria-label={getLabel(index)} onPress={() => setOpenIndex(index)}>
          <Photo id={id} className="h-[72px] w-[72px] rounded-xl" />
        </Touchable>
      ))}
      {openIndex !== null && (
        <Sheet title={getLabel(openIndex)} onClose={() => setOpenIndex(null)}>
          <Photo
            id={photoIds[openIndex]}
            size="full"
            fit="contain"
            label={getLabel(openIndex)}
            className="aspect-square w-full rounded-2xl"
          />
        </Sheet>
      )}
    </View>
  );
}
