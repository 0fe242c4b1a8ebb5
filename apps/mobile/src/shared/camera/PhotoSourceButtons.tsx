import CameraIcon from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import { Button } from '~/shared/ui';

import { useCameraMessages } from './messages';
import type { PhotoCameraState } from './usePhotoCamera';

interface PhotoSourceButtonsProps {
  camera: PhotoCameraState;
  isPending: boolean;
  onTakePhoto: () => void;
  onOpenGallery: () => void;
}

/** The gallery becomes the main action when the camera is unavailable. */
export function PhotoSourceButtons({
  camera,
  isPending,
  onTakePhoto,
  onOpenGallery,
}: PhotoSourceButtonsProps): ReactNode {
  const t = useCameraMessages();
  const hasCamera = camera.status !== 'unavailable';
  return (
    <>
      {hasCamera && (
        <Button
          label={t('takePhoto')}
          icon={CameraIcon}
          disabled={!camera.isReady}
          loading={isPending}
          onPress={onTakePhoto}
        />
      )}
      <Button
        label={t('chooseFromGallery')}
        variant={hasCamera ? 'secondary' : 'primary'}
        disabled={isPending}
        onPress={onOpenGallery}
      />
    </>
  );
}
