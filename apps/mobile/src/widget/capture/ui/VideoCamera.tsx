import { MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS, MIN_VIDEO_SECONDS } from '@qamariya/contracts/media';
import { useMutation } from '@tanstack/react-query';
import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import Lock from 'lucide-react-native/icons/lock';
import VideoIcon from 'lucide-react-native/icons/video';
import { type ReactNode, useRef, useState } from 'react';

import { CameraUnavailable, useCameraMessages, Viewfinder } from '~/shared/camera';
import { adoptTemporaryFile } from '~/shared/temporary-files';
import { Badge, Banner, Button, type StepPosition, StepScreen } from '~/shared/ui';
import { type RecorderHandle, VideoRecorder } from '~/shared/video';

import { useMessages } from '../model/messages';
import { useVideoRecording } from '../model/useVideoRecording';
import { SpokenDigits } from './SpokenDigits';

const SIZE_LIMIT = { megabytes: MAX_VIDEO_BYTES / 1_000_000 };

class VideoTooLargeError extends Error {}

/** Resolves with `undefined` when the user cancels. */
async function pickFromGallery(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    // An iPhone's original is often HEVC, which a reviewer's browser may not play, or too large.
    videoExportPreset: VideoExportPreset.H264_640x480,
  });
  const asset = assets?.[0];
  if (!asset) return undefined;
  const uri = await adoptTemporaryFile(asset.uri);
  if ((asset.fileSize ?? 0) > MAX_VIDEO_BYTES) throw new VideoTooLargeError();
  return uri;
}

interface VideoCameraProps {
  step: { position: StepPosition; question: string; hint: string };
  spokenDigits: string;
  onCaptured: (uri: string) => void;
}

export function VideoCamera({ step, spokenDigits, onCaptured }: VideoCameraProps): ReactNode {
  const cameraText = useCameraMessages();
  const t = useMessages();
  const recorder = useRef<RecorderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const { elapsedSeconds, recordVideo } = useVideoRecording(recorder);
  const capture = useMutation({
    mutationFn: (getVideo: () => Promise<string | undefined>) => getVideo(),
    onSuccess: (uri) => uri && onCaptured(uri),
  });
  const hasCamera = status !== 'unavailable';

  async function recordFromCamera(): Promise<string | undefined> {
    const uri = await recordVideo();
    return uri && adoptTemporaryFile(uri);
  }

  const recordButton =
    elapsedSeconds === null ? (
      <Button
        label={t('startRecording')}
        icon={VideoIcon}
        disabled={status !== 'ready'}
        onPress={() => capture.mutate(recordFromCamera)}
      />
    ) : (
      <Button
        label={t('stopRecording')}
        variant="danger"
        disabled={elapsedSeconds <= MIN_VIDEO_SECONDS}
        onPress={() => recorder.current?.stopRecording()}
      />
    );

  return (
    <StepScreen
      {...step}
      footer={
        <>
          {capture.isError && (
            <Banner
              tone="ruby"
              message={
                capture.error instanceof VideoTooLargeError
                  ? t('videoTooLarge', SIZE_LIMIT)
                  : t('videoFailed')
              }
            />
          )}
          {hasCamera && recordButton}
          <Button
            label={cameraText('chooseFromGallery')}
            variant={hasCamera ? 'secondary' : 'primary'}
            disabled={capture.isPending}
            onPress={() => capture.mutate(pickFromGallery)}
          />
        </>
      }>
      <SpokenDigits digits={spokenDigits} />
      {hasCamera ? (
        <Viewfinder guide="face">
          <VideoRecorder
            ref={recorder}
            onReady={() => setStatus('ready')}
            onUnavailable={() => setStatus('unavailable')}
          />
          {elapsedSeconds !== null && (
            <Badge
              tone="ruby"
              label={t('recording', { seconds: MAX_VIDEO_SECONDS - elapsedSeconds })}
              className="absolute start-3 top-3 z-10"
            />
          )}
        </Viewfinder>
      ) : (
        <CameraUnavailable message={t('videoFallback', SIZE_LIMIT)} />
      )}
      <Banner icon={Lock} message={`${t('videoPurpose')} ${t('protection')}`} />
    </StepScreen>
  );
}
