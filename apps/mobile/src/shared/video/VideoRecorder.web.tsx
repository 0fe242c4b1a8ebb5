import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { VIDEO_BITS_PER_SECOND, type VideoRecorderProps } from './types';

const PREVIEW_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
} as const;

async function createRecorder(): Promise<MediaRecorder> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'user', width: 640, height: 480 },
    audio: true,
  });
  return new MediaRecorder(stream, { videoBitsPerSecond: VIDEO_BITS_PER_SECOND });
}

function releaseDevices({ stream }: MediaRecorder): void {
  for (const track of stream.getTracks()) track.stop();
}

function recordVideo(recorder: MediaRecorder): Promise<string> {
  return new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data));
    recorder.start();
  });
}

/** expo-camera cannot record in a browser, so this version uses MediaRecorder. */
export function VideoRecorder({ ref, onReady, onUnavailable }: VideoRecorderProps): ReactNode {
  const preview = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(undefined);
  const handleUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    const creation = createRecorder();
    creation.then(
      (newRecorder) => {
        recorder.current = newRecorder;
        if (preview.current) preview.current.srcObject = newRecorder.stream;
      },
      () => handleUnavailable()
    );
    return () => void creation.then(releaseDevices, () => undefined);
  }, []);

  useImperativeHandle(ref, () => ({
    startRecording: async () => recorder.current && recordVideo(recorder.current),
    stopRecording: () => recorder.current?.stop(),
  }));

  return (
    <video
      ref={preview}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={PREVIEW_STYLE}
      onPlaying={onReady}
    />
  );
}
