import { Camera, CameraView } from 'expo-camera';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform } from 'react-native';

import { VIDEO_BITS_PER_SECOND, type VideoRecorderProps } from './types';

/** Each platform has its own name for 480 lines. */
const VIDEO_QUALITY = Platform.OS === 'android' ? '480p' : '4:3';

async function requestPermissions(): Promise<boolean> {
  const camera = await Camera.requestCameraPermissionsAsync();
  return camera.granted && (await Camera.requestMicrophonePermissionsAsync()).granted;
}

/** Shows the front camera and records it with sound. */
export function VideoRecorder({ ref, onReady, onUnavailable }: VideoRecorderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [hasPermissions, setHasPermissions] = useState(false);
  const handlePermissions = useEffectEvent((isGranted: boolean) => {
    setHasPermissions(isGranted);
    if (!isGranted) onUnavailable();
  });

  useEffect(() => {
    void requestPermissions()
      .catch(() => false)
      .then((isGranted) => handlePermissions(isGranted));
  }, []);

  useImperativeHandle(ref, () => ({
    // iOS applies `videoBitrate` only with an explicit codec. Every browser plays H.264.
    startRecording: async () => (await camera.current?.recordAsync({ codec: 'avc1' }))?.uri,
    stopRecording: () => camera.current?.stopRecording(),
  }));

  if (!hasPermissions) return null;
  return (
    <CameraView
      ref={camera}
      style={{ flex: 1 }}
      facing="front"
      mode="video"
      videoQuality={VIDEO_QUALITY}
      videoBitrate={VIDEO_BITS_PER_SECOND}
      onCameraReady={onReady}
      onMountError={onUnavailable}
    />
  );
}
