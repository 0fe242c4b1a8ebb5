import type { CameraCapturedPicture, CameraView, CameraViewProps } from 'expo-camera';
import { type RefAttributes, useState } from 'react';
import { Platform } from 'react-native';

import { type CameraStatus, useCameraAccess } from './useCameraAccess';

/** By default, Android decodes a full-resolution frame: about 100 MB at 13 megapixels. */
const PICTURE_SIZE = Platform.OS === 'android' ? '1600x1200' : undefined;

export interface PhotoCameraState {
  status: CameraStatus;
  isReady: boolean;
  /** The props of the `CameraView` to render once `status` is `granted`. */
  viewProps: CameraViewProps & RefAttributes<CameraView>;
  takePicture: () => Promise<CameraCapturedPicture | undefined>;
}

export function usePhotoCamera(): PhotoCameraState {
  const { status, markUnavailable } = useCameraAccess();
  const [cameraView, setCameraView] = useState<CameraView | null>(null);
  const [isReady, setIsReady] = useState(false);

  return {
    status,
    isReady,
    viewProps: {
      ref: setCameraView,
      style: { flex: 1 },
      pictureSize: PICTURE_SIZE,
      onCameraReady: () => setIsReady(true),
      onMountError: markUnavailable,
    },
    takePicture: async () => cameraView?.takePictureAsync(),
  };
}
