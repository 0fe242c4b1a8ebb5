import { MAX_VIDEO_SECONDS, MIN_VIDEO_SECONDS } from '@qamariya/contracts/media';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import type { UploadFile } from '~/shared/api';
import { Viewfinder } from '~/shared/camera';
import { SubmitFooter } from '~/shared/query';
import { deleteTemporaryFiles } from '~/shared/temporary-files';
import { Button, ProgressBar, type StepPosition, StepScreen } from '~/shared/ui';
import { VideoPlayer } from '~/shared/video';

import { useMessages } from '../model/messages';
import { SpokenDigits } from './SpokenDigits';
import { VideoCamera } from './VideoCamera';

interface VideoCaptureStepProps {
  position: StepPosition;
  spokenDigits: string;
  /** Sends the confirmed video. After a rejection, the user can send the same video again. */
  uploadVideo: (upload: {
    file: UploadFile;
    onProgress: (fraction: number) => void;
  }) => Promise<unknown>;
}

/** Records or picks a selfie video, previews it and uploads it. The local copy ends with the step. */
export function VideoCaptureStep({
  position,
  spokenDigits,
  uploadVideo,
}: VideoCaptureStepProps): ReactNode {
  const t = useMessages();
  const [videoUri, setVideoUri] = useState<string>();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    onMutate: () => setProgress(0),
    // The server reads the real type from the bytes.
    mutationFn: (uri: string) =>
      uploadVideo({
        file: { uri, name: 'video', type: 'application/octet-stream' },
        onProgress: setProgress,
      }),
  });
  useEffect(() => deleteTemporaryFiles, []);

  function discardVideo(): void {
    setVideoUri(undefined);
    upload.reset();
    deleteTemporaryFiles();
  }

  const step = {
    position,
    question: t('videoQuestion'),
    hint: t('videoHint', { min: MIN_VIDEO_SECONDS, max: MAX_VIDEO_SECONDS }),
  };
  if (!videoUri)
    return <VideoCamera step={step} spokenDigits={spokenDigits} onCaptured={setVideoUri} />;

  return (
    <StepScreen
      {...step}
      hasUnsavedInput
      footer={
        <>
          <SubmitFooter
            label={t(upload.isError ? 'uploadAgain' : 'useVideo')}
            action={upload}
            onPress={() => upload.mutate(videoUri)}
          />
          <Button
            label={t('retake')}
            variant="secondary"
            disabled={upload.isPending}
            onPress={discardVideo}
          />
        </>
      }>
      <SpokenDigits digits={spokenDigits} />
      <Viewfinder>
        <VideoPlayer uri={videoUri} />
      </Viewfinder>
      {upload.isPending && <ProgressBar label={t('uploading')} fraction={progress} />}
    </StepScreen>
  );
}
