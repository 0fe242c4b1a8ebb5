import type { View } from 'react-native';

import { copyText } from './actions';
import { buildImagePage } from './buildImagePage';
import type { SharedFile } from './types';

function downloadUrl(href: string, filename: string): void {
  Object.assign(document.createElement('a'), { href, download: filename }).click();
}

export function shareText(message: string): Promise<void> {
  return copyText(message);
}

export function shareFile({ filename, mimeType, content }: SharedFile): Promise<void> {
  downloadUrl(URL.createObjectURL(new Blob([content], { type: mimeType })), filename);
  return Promise.resolve();
}

async function captureDataUri(view: View): Promise<string> {
  // It draws through the browser's own layout, which shapes Arabic correctly.
  const { toPng } = await import('html-to-image');
  return toPng(view as unknown as HTMLElement, { pixelRatio: 2 });
}

export async function shareViewImage(view: View, filename: string): Promise<void> {
  downloadUrl(await captureDataUri(view), filename);
}

export function printHtml(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
  return Promise.resolve();
}

export async function printViewImage(view: View): Promise<void> {
  await printHtml(buildImagePage(await captureDataUri(view)));
}
