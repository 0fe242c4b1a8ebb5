import type { View } from 'react-native';

import { copyText } from './actions';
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

export async function shareViewImage(view: View, filename: string): Promise<void> {
  // It draws through the browser's own layout, which shapes Arabic correctly.
  const { toPng } = await import('html-to-image');
  downloadUrl(await toPng(view as unknown as HTMLElement, { pixelRatio: 2 }), filename);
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
