import { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import CameraIcon from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useRef, useState } from 'react';

import { useCameraAccess } from '~/shared/camera';
import { Banner, Button, type StepPosition, StepScreen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import type { PhotoSource } from '../model/useCapturedPhoto';
import { CameraUnavailable, Viewfinder } from './Viewfinder';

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
  const camera = useRef<CameraView>(null);
  const { status, markUnavailable } = useCameraAccess();
  const [isReady, setIsReady] = useState(false);
  const hasCamera = status !== 'unavailable';
  const isSelfie = subject === 'selfie';

  const takePicture: PhotoSource = async () => camera.current?.takePictureAsync();

  return (
    <StepScreen
      position={position}
      question={t(`${subject}Question`)}
      hint={t(`${subject}Hint`)}
      footer={
        <>
          {capture.isError && <Banner tone="ruby" message={t('photoFailed')} />}
          {hasCamera && (
            <Button
              label={t('takePhoto')}
              icon={CameraIcon}
              disabled={!isReady}
              loading={capture.isPending}
              onPress={() => capture.mutate(takePicture)}
            />
          )}
          <Button
            label={t('chooseFromGallery')}
            variant={hasCamera ? 'secondary' : 'primary'}
            disabled={capture.isPending}
            onPress={() => capture.mutate(pickFromGallery)}
          />
        </>
      }>
      {hasCamera ? (
        <Viewfinder guide={isSelfie ? 'face' : 'card'}>
          {status === 'granted' && (
            <CameraView
              ref={camera}
              style={{ flex: 1 }}
              facing={isSelfie ? 'front' : 'back'}
              onCameraReady={() => setIsReady(true)}
              onMountError={markUnavailable}
            />
          )}
        </Viewfinder>
      ) : (
        <CameraUnavailable title={t('cameraUnavailable')} message={t('photoFallback')} />
      )}
      <Banner icon={Lock} message={`${t(`${subject}Purpose`)} ${t('protection')}`} />
    </StepScreen>
  );
}
