import { createRequire } from 'node:module';

import sharp from 'sharp';

interface IconSet {
  icons: Record<string, { body: string } | undefined>;
}

const require = createRequire(import.meta.url);

/** Draws a generic identity card. The digits of `serial` become a barcode, so each card differs. */
export function drawIdCard(serial: string): Promise<Buffer> {
  const bars = [...serial.replace(/\D/g, '')].map(
    (digit, index) =>
      `<rect x="${270 + index * 24}" y="290" width="${4 + Number(digit) * 2}" height="50" fill="#56625F"/>`
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400">
    <rect width="640" height="400" fill="#DCE6EC"/>
    <rect x="50" y="90" width="170" height="210" rx="16" fill="#FFF"/>
    <g fill="none" stroke="#8CA0AB" stroke-width="10" stroke-linecap="round">
      <circle cx="135" cy="170" r="30"/><path d="M85 258a50 50 0 0 1 100 0"/>
      <path stroke-width="18" d="M280 120h300M280 160h200M280 200h260M280 240h140"/>
    </g>${bars.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Draws a Noto emoji (Apache-2.0), such as `honey-pot`, centred on a tinted background. */
export function drawPicture(
  iconName: string,
  { background, width = 800, height = 800 }: { background: string; width?: number; height?: number }
): Promise<Buffer> {
  const icon = (require('@iconify-json/noto/icons.json') as IconSet).icons[iconName];
  if (!icon) throw new Error(`@iconify-json/noto has no icon named "${iconName}"`);

  const size = Math.min(width, height) * 0.62;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${background}"/>
    <svg x="${(width - size) / 2}" y="${(height - size) / 2}" width="${size}" height="${size}" viewBox="0 0 128 128">${icon.body}</svg></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
