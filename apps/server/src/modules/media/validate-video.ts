import { MAX_VIDEO_SECONDS, mediaRefusals, MIN_VIDEO_SECONDS } from '@qamariya/contracts/media';
import { fileTypeFromBuffer } from 'file-type';

import { readMp4Duration, readWebmDuration } from './video-duration';

const VIDEO_TYPES = new Set(['video/mp4', 'video/quicktime', 'video/webm']);
/** A recorder starts and stops slightly later than it is told to. */
const TOLERANCE_SECONDS = 1;

function readDuration(bytes: Buffer, contentType: string): number | undefined {
  try {
    return contentType === 'video/webm' ? readWebmDuration(bytes) : readMp4Duration(bytes);
  } catch (error) {
    throw error instanceof RangeError ? mediaRefusals.unsupportedVideo() : error;
  }
}

/** Checks the container type and the duration of a video from its bytes. */
export async function validateVideo(bytes: Buffer): Promise<{ contentType: string }> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (!fileType || !VIDEO_TYPES.has(fileType.mime)) throw mediaRefusals.unsupportedVideo();

  const seconds = readDuration(bytes, fileType.mime);
  const isOutOfRange =
    seconds !== undefined &&
    (seconds < MIN_VIDEO_SECONDS - TOLERANCE_SECONDS ||
      seconds > MAX_VIDEO_SECONDS + TOLERANCE_SECONDS);
  if (isOutOfRange) throw mediaRefusals.invalidVideoDuration();
  return { contentType: fileType.mime };
}
