import type { PhotoIssue } from '@qamariya/contracts/media';
import sharp from 'sharp';

const MIN_LONG_EDGE = 600;
/** Photos are measured at one size, so that the thresholds hold for every camera. */
const SAMPLE_EDGE = 480;
/** Mean luminance, from 0 to 255. */
const MIN_BRIGHTNESS = 60;
/** Laplacian deviation divided by luminance deviation. The ratio does not depend on exposure. */
const MIN_RELATIVE_SHARPNESS = 0.012;

/** Measures a photo that `transcodePhoto` has accepted. The result is advice, never a refusal. */
export async function listPhotoIssues(bytes: Buffer): Promise<PhotoIssue[]> {
  const { width, height } = await sharp(bytes).metadata();
  const sample = await sharp(bytes)
    .resize(SAMPLE_EDGE, SAMPLE_EDGE, { fit: 'inside', withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { sharpness, channels } = await sharp(sample.data, { raw: sample.info }).stats();
  const { mean = 0, stdev = 0 } = channels[0] ?? {};

  const issues: PhotoIssue[] = [];
  if (mean < MIN_BRIGHTNESS) issues.push('dark');
  if (sharpness <= stdev * MIN_RELATIVE_SHARPNESS) issues.push('blurred');
  if (Math.max(width, height) < MIN_LONG_EDGE) issues.push('small');
  return issues;
}
