import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';

import {
  CameraUnavailable,
  PhotoSourceButtons,
  useCameraMessages,
  usePhotoCamera,
  Viewfinder,
} from '~/shared/camera';
import { Sheet } from '~/shared/ui';

import { compressPhoto, type LocalPhoto, pickPhotos } from './localPhoto';

export type PhotoLoader = () => Promise<LocalPhoto[]>;

interface CameraSheetProps {
  title: string;
  picker: { isPending: boolean; mutate: (loadPhotos: PhotoLoader) => void };
  onClose: () => void;
}

/** Takes a photo inside the app, which a phone with little memory kills behind the system camera. */
export function CameraSheet({ title, picker, onClose }: CameraSheetProps): ReactNode {
  const t = useCameraMessages();
  const camera = usePhotoCamera();

  async function takePhoto(): Promise<LocalPhoto[]> {
    const picture = await camera.takePicture();
    return picture ? [await compressPhoto(picture)] : [];
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <PhotoSourceButtons
          camera={camera}
          isPending={picker.isPending}
          onTakePhoto={() => picker.mutate(takePhoto)}
          onOpenGallery={() => picker.mutate(pickPhotos)}
        />
      }>
      {camera.status === 'unavailable' ? (
        <CameraUnavailable message={t('photoFallback')} />
      ) : (
        <Viewfinder>
          {camera.status === 'granted' && <CameraView {...camera.viewProps} />}
        </Viewfinder>
      )}
    </Sheet>
  );
}
