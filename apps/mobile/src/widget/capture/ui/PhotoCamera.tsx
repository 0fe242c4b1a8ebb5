import { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode } from 'react';

import {
  CameraUnavailable,
  PhotoSourceButtons,
  useCameraMessages,
  usePhotoCamera,
  Viewfinder,
} from '~/shared/camera';
import { Banner, type StepPosition, StepScreen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { PhotoSource } from '../model/useCapturedPhoto';

export type PhotoSubject = 'front' | 'back' | 'passport' | 'selfie';

interface PhotoCameraProps {
  position: StepPosition;
  subject: PhotoSubject;
  capture: { isPending: boolean; isError: boolean; mutate: (source: PhotoSource) => void };
}

const pickFromGallery: PhotoSource = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0];
};

export function PhotoCamera({ position, subject, capture }: PhotoCameraProps): ReactNode {
  const t = useMessages();
  const cameraText = useCameraMessages();
  const camera = usePhotoCamera();
  const isSelfie = subject === 'selfie';

  return (
    <StepScreen
      position={position}
      question={t(`${subject}Question`)}
      hint={t(`${subject}Hint`)}
      footer={
        <>
          {capture.isError && <Banner tone="ruby" message={cameraText('photoFailed')} />}
          <PhotoSourceButtons
            camera={camera}
            isPending={capture.isPending}
            onTakePhoto={() => capture.mutate(camera.takePicture)}
            onOpenGallery={() => capture.mutate(pickFromGallery)}
          />
        </>
      }>
      {camera.status === 'unavailable' ? (
        <CameraUnavailable message={cameraText('photoFallback')} />
      ) : (
        <Viewfinder guide={isSelfie ? 'face' : 'card'}>
          {camera.status === 'granted' && (
            <CameraView {...camera.viewProps} facing={isSelfie ? 'front' : 'back'} />
          )}
        </Viewfinder>
      )}
      <Banner icon={Lock} message={`${t(`${subject}Purpose`)} ${t('protection')}`} />
    </StepScreen>
  );
}
