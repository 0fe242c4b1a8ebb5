import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { presentSystemScreen } from '~/shared/lib';
import { createTemporaryFile } from '~/shared/temporary-files';

import { buildImagePage } from './buildImagePage';
import type { SharedFile } from './types';

export async function shareText(message: string): Promise<void> {
  await presentSystemScreen(() => Share.share({ message }));
}

/** Saves a file in the cache directory and opens the share sheet for it. */
export async function shareFile({ filename, mimeType, content }: SharedFile): Promise<void> {
  const file = createTemporaryFile(filename);
  file.write(new Uint8Array(content));
  await presentSystemScreen(() => shareAsync(file.uri, { mimeType }));
}

export async function shareViewImage(view: View, filename: string): Promise<void> {
  const file = createTemporaryFile(filename);
  file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
  await presentSystemScreen(() => shareAsync(file.uri, { mimeType: 'image/png' }));
}

export async function printHtml(html: string): Promise<void> {
  // On iOS the promise rejects when the user closes the print dialog.
  await presentSystemScreen(() => printAsync({ html })).catch(() => undefined);
}

export async function printViewImage(view: View): Promise<void> {
  await printHtml(buildImagePage(await captureRef(view, { format: 'png', result: 'data-uri' })));
}
