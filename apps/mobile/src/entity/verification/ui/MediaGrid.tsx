import { type Application, VERIFICATION_ITEM_NAMES } from '@qamariya/contracts/verification';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useLanguage } from '~/shared/i18n';
import { useIsWide } from '~/shared/lib';
import { PrivatePhoto } from '~/shared/photo';
import { Text, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { PhotoViewer } from './PhotoViewer';
import { PrivateVideo } from './PrivateVideo';

function PhotoTile({ id, label }: { id: string; label: string }): ReactNode {
  const t = useMessages();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('enlarge', { label })} onPress={() => setIsOpen(true)}>
        <PrivatePhoto id={id} className="aspect-[4/3] w-full rounded-2xl" />
      </Touchable>
      {isOpen && <PhotoViewer id={id} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const TILES = [
  { item: 'front', field: 'idPhotoRef', Tile: PhotoTile },
  { item: 'back', field: 'idBackRef', Tile: PhotoTile },
  { item: 'selfie', field: 'selfieRef', Tile: PhotoTile },
  { item: 'video', field: 'videoRef', Tile: PrivateVideo },
] as const;

/** The photos and the video of an application, side by side. */
export function MediaGrid({ application }: { application: Application }): ReactNode {
  const language = useLanguage();
  const isWide = useIsWide();

  return (
    <View className="flex-row flex-wrap gap-3">
      {TILES.map(({ item, field, Tile }) => {
        const id = application[field];
        const label = VERIFICATION_ITEM_NAMES[item][language];
        if (!id) return null;
        return (
          <View
            key={item}
            className={clsx('max-w-md grow gap-1', isWide ? 'basis-1/5' : 'basis-2/5')}>
            <Tile key={id} id={id} label={label} />
            <Text variant="caption" tone="muted" align="center">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
