import { MAX_PHOTO_BYTES } from '@qamariya/contracts/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { UploadFile } from '~/shared/api';
import { presentSystemScreen } from '~/shared/lib';

const INITIAL_MAX_EDGE = 1600;
const EDGE_REDUCTION = 0.75;
const JPEG_QUALITY = 0.75;

interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

export type LocalPhoto = UploadFile & SourceImage;

/** Converts an image to JPEG, shrinking it until it is under `MAX_PHOTO_BYTES`. */
export async function compressPhoto(
  source: SourceImage,
  maxEdge = INITIAL_MAX_EDGE
): Promise<LocalPhoto> {
  const manipulator = ImageManipulator.manipulate(source.uri);
  if (Math.max(source.width, source.height) > maxEdge) {
    manipulator.resize(source.width > source.height ? { width: maxEdge } : { height: maxEdge });
  }
  const image = await manipulator.renderAsync();
  const {
    uri,
    width,
    height,
    base64 = '',
  } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  manipulator.release();
  image.release();

  const byteCount = (base64.length * 3) / 4;
  if (byteCount >= MAX_PHOTO_BYTES)
    return compressPhoto(source, Math.floor(maxEdge * EDGE_REDUCTION));
  return { uri, width, height, name: 'photo.jpg', type: 'image/jpeg' };
}

/** One at a time, because each is decoded at full size: 48 MB for a photo of 12 megapixels. */
async function compressPhotos(sources: readonly SourceImage[]): Promise<LocalPhoto[]> {
  const photos = [];
  for (const source of sources) photos.push(await compressPhoto(source));
  return photos;
}

/** Opens the gallery and compresses the selection. Resolves with no photos when cancelled. */
export async function pickPhotos(maxCount = 1): Promise<LocalPhoto[]> {
  const { assets } = await presentSystemScreen(() =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    })
  );
  return compressPhotos(assets?.slice(0, maxCount) ?? []);
}
