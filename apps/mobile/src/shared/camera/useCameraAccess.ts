import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

interface CameraAccess {
  status: 'requesting' | 'granted' | 'unavailable';
  /** Pass it to `onMountError`, for a device that grants access but has no usable camera. */
  markUnavailable: () => void;
}

/** Asks for the camera permission on mount. */
export function useCameraAccess(): CameraAccess {
  const [status, setStatus] = useState<CameraAccess['status']>('requesting');
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setStatus(granted ? 'granted' : 'unavailable'),
      () => setStatus('unavailable')
    );
  }, []);
  return { status, markUnavailable: () => setStatus('unavailable') };
}
