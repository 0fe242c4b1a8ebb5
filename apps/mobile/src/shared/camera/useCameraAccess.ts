import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

export type CameraStatus = 'requesting' | 'granted' | 'unavailable';

interface CameraAccess {
  status: CameraStatus;
  /** Pass it to `onMountError`, for a device that grants access but has no usable camera. */
  markUnavailable: () => void;
}

/** Asks for the camera permission on mount. */
export function useCameraAccess(): CameraAccess {
  const [status, setStatus] = useState<CameraStatus>('requesting');
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setStatus(granted ? 'granted' : 'unavailable'),
      () => setStatus('unavailable')
    );
  }, []);
  return { status, markUnavailable: () => setStatus('unavailable') };
}
