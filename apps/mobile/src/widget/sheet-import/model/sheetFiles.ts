import type { SheetColumns } from '@qamariya/contracts/sheets';
import { getDocumentAsync } from 'expo-document-picker';

import type { UploadFile } from '~/shared/api';
import { shareFile } from '~/shared/device';
import { getLanguage } from '~/shared/i18n';

/** Resolves with `undefined` when the user closes the picker. */
export async function pickSheetFile(): Promise<UploadFile | undefined> {
  // Android apps label CSV files with many MIME types, so the server judges the file by its bytes.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return undefined;
  return { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' };
}

export function shareTemplate(columns: SheetColumns): Promise<void> {
  const headings = Object.values(columns).map(({ label }) => `"${label[getLanguage()]}"`);
  return shareFile({
    filename: 'template.csv',
    mimeType: 'text/csv',
    content: new TextEncoder().encode(`\ufeff${headings.join()}\r\n`).buffer,
  });
}
