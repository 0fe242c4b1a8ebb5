import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { Viewfinder } from '~/shared/camera';
import { SubmitFooter } from '~/shared/query';
import { Button, ProgressBar, type StepPosition, StepScreen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { useCapturedPhoto } from '../model/useCapturedPhoto';
import { PhotoAdvice } from './PhotoAdvice';
import { PhotoCamera, type PhotoSubject } from './PhotoCamera';

interface PhotoCaptureStepProps {
  position: StepPosition;
  subject: PhotoSubject;
  confirmLabel?: string;
  /** The mutation that `onConfirm` starts. */
  action: { error: unknown; isPending: boolean };
  onConfirm: (fileId: string) => void;
}

/** Takes or picks an identity photo, uploads it, and previews it with advice on its quality. */
export function PhotoCaptureStep({
  position,
  subject,
  confirmLabel,
  action,
  onConfirm,
}: PhotoCaptureStepProps): ReactNode {
  const t = useMessages();
  const { capture, upload, progress, uploadPhoto, discardPhoto } = useCapturedPhoto();
  const photo = capture.data;
  if (!photo) return <PhotoCamera position={position} subject={subject} capture={capture} />;

  return (
    <StepScreen
      position={position}
      question={t(`${subject}Question`)}
      hint={t(`${subject}Hint`)}
      hasUnsavedInput
      footer={
        <>
          {upload.isSuccess ? (
            <SubmitFooter
              label={confirmLabel ?? t('usePhoto')}
              action={action}
              onPress={() => onConfirm(upload.data.id)}
            />
          ) : (
            <SubmitFooter
              label={t(upload.isError ? 'uploadAgain' : 'uploading')}
              action={upload}
              onPress={() => uploadPhoto(photo)}
            />
          )}
          <Button
            label={t('retake')}
            variant="secondary"
            disabled={upload.isPending || action.isPending}
            onPress={discardPhoto}
          />
        </>
      }>
      <Viewfinder>
        <Image
          source={photo.uri}
          cachePolicy="none"
          contentFit="contain"
          accessibilityLabel={t('preview')}
          style={{ flex: 1 }}
        />
      </Viewfinder>
      {upload.isPending && <ProgressBar label={t('uploading')} fraction={progress} />}
      {upload.isSuccess && <PhotoAdvice issues={upload.data.issues} />}
    </StepScreen>
  );
}
