import { useMutation } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useCameraMessages } from '~/shared/camera';
import { defineMessages } from '~/shared/i18n';
import { useErrorMessage } from '~/shared/query';
import { colors } from '~/shared/theme';
import { FieldFrame, Icon, IconButton, ProgressBar, Text, Touchable } from '~/shared/ui';

import { CameraSheet, type PhotoLoader } from './CameraSheet';
import { pickPhotos } from './localPhoto';
import { Photo, PrivatePhoto } from './Photo';
import { usePhotoUploads } from './usePhotoUploads';

const TILE_CLASS_NAME = 'h-[88px] w-[88px] rounded-2xl';

const useMessages = defineMessages({
  add: { en: 'Add photo', ar: 'إضافة صورة' },
  remove: { en: 'Remove photo', ar: 'حذف الصورة' },
  moveEarlier: { en: 'Move photo earlier', ar: 'تقديم الصورة' },
  retry: { en: 'Upload again', ar: 'إعادة الرفع' },
  uploading: { en: 'Uploading photo', ar: 'جارٍ رفع الصورة' },
});

interface PhotoListFieldProps {
  label: string;
  /** The ids of the uploaded files, in order. */
  value: readonly string[];
  onChange: (fileIds: string[]) => void;
  /** Reports whether a photo is still uploading or has failed, so that the form can wait. */
  onPendingChange?: (isPending: boolean) => void;
  maxCount: number;
  visibility?: 'public' | 'private';
  source?: 'gallery' | 'camera';
  hint?: string;
  error?: string;
}

function swapWithPrevious(fileIds: readonly string[], index: number): string[] {
  const reordered = [...fileIds];
  reordered.splice(index - 1, 0, ...reordered.splice(index, 1));
  return reordered;
}

/** Picks, compresses and uploads photos, with progress, retry and reordering. */
export function PhotoListField({
  value,
  onChange,
  onPendingChange,
  maxCount,
  visibility = 'public',
  source = 'gallery',
  ...frame
}: PhotoListFieldProps): ReactNode {
  const t = useMessages();
  const cameraText = useCameraMessages();
  // Two uploads can finish before the next render.
  const latestValue = useRef(value);
  useEffect(() => {
    latestValue.current = value;
  }, [value]);
  const { uploads, addPhotos, sendUpload, removeUpload } = usePhotoUploads(visibility, (id) => {
    const fileIds = [...latestValue.current, id];
    latestValue.current = fileIds;
    onChange(fileIds);
  });
  const freeCount = maxCount - value.length - uploads.length;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const picker = useMutation({
    mutationFn: (loadPhotos: PhotoLoader) => loadPhotos(),
    onSuccess: (photos) => void addPhotos(photos),
    onSettled: () => setIsCameraOpen(false),
  });
  const uploadError = useErrorMessage(uploads.find((upload) => upload.error)?.error);
  const UploadedPhoto = visibility === 'public' ? Photo : PrivatePhoto;

  const isPreparing = picker.isPending;
  const isPending = isPreparing || uploads.length > 0;
  useEffect(() => {
    onPendingChange?.(isPending);
  }, [onPendingChange, isPending]);

  function openPhotoSource(): void {
    if (source === 'camera') setIsCameraOpen(true);
    else picker.mutate(() => pickPhotos(freeCount));
  }

  return (
    <FieldFrame
      {...frame}
      error={picker.isError ? cameraText('photoFailed') : (uploadError ?? frame.error)}>
      <View className="flex-row flex-wrap gap-2">
        {value.map((id, index) => (
          <View key={id}>
            <UploadedPhoto id={id} className={TILE_CLASS_NAME} />
            <View className="flex-row justify-center">
              {index > 0 && (
                <IconButton
                  icon={ChevronLeft}
                  label={t('moveEarlier')}
                  background="none"
                  mirrored
                  onPress={() => onChange(swapWithPrevious(value, index))}
                />
              )}
              <IconButton
                icon={Trash}
                label={t('remove')}
                tone="muted"
                background="none"
                onPress={() => onChange(value.filter((otherId) => otherId !== id))}
              />
            </View>
          </View>
        ))}
        {uploads.map((upload) => (
          <View key={upload.key}>
            <View className={clsx(TILE_CLASS_NAME, 'overflow-hidden opacity-50')}>
              <Image source={upload.photo.uri} accessibilityLabel="" style={{ flex: 1 }} />
            </View>
            {upload.error ? (
              <View className="flex-row">
                <IconButton
                  icon={RotateCw}
                  label={t('retry')}
                  tone="brand"
                  background="none"
                  onPress={() => sendUpload(upload)}
                />
                <IconButton
                  icon={Trash}
                  label={t('remove')}
                  tone="muted"
                  background="none"
                  onPress={() => removeUpload(upload)}
                />
              </View>
            ) : (
              <View className="h-11 justify-center px-2">
                <ProgressBar label={t('uploading')} fraction={upload.progress} />
              </View>
            )}
          </View>
        ))}
        {freeCount > 0 && (
          <Touchable
            disabled={isPreparing}
            onPress={openPhotoSource}
            className={clsx(TILE_CLASS_NAME, 'items-center justify-center gap-1 bg-brand-50')}>
            {isPreparing ? (
              <ActivityIndicator aria-hidden color={colors.brand[600]} />
            ) : (
              <Icon icon={ImagePlus} tone="brand" />
            )}
            <Text variant="caption" weight="semibold" tone="brand" align="center">
              {t('add')}
            </Text>
          </Touchable>
        )}
      </View>
      {isCameraOpen && (
        <CameraSheet title={frame.label} picker={picker} onClose={() => setIsCameraOpen(false)} />
      )}
    </FieldFrame>
  );
}
