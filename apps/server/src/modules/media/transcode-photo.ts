import { MAX_PHOTO_PIXELS, mediaRefusals } from '@qamariya/contracts/media';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';

const PHOTO_TYPES = new Set(['image/jpeg', 'image/png', 'image/webp']);

// Each upload is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

function throwUnsupportedPhoto(): never {
  throw mediaRefusals.unsupportedPhoto();
}

/** Re-encodes a photo upright, without metadata and within `maxEdge` pixels. */
export async function transcodePhoto(
  bytes: Buffer,
  maxEdge: number,
  encode: (image: Sharp) => Sharp
): Promise<Buffer> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (!fileType || !PHOTO_TYPES.has(fileType.mime)) throwUnsupportedPhoto();
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedPhoto);
  if (width * height > MAX_PHOTO_PIXELS) throw mediaRefusals.tooManyPixels();

  const image = sharp(bytes, { autoOrient: true }).resize(maxEdge, maxEdge, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  return encode(image).toBuffer().catch(throwUnsupportedPhoto);
}
