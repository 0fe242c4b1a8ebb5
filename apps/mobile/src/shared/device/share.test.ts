import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteTemporaryFiles } from '~/shared/temporary-files';

import { printHtml, shareFile } from './share';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));

async function shareStatement(text) {
  const content = new TextEncoder().encode(text).buffer;
  await shareFile({ filename: 'statement.csv', mimeType: 'text/csv', content });
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

it('shares the latest content when a filename is reused', async () => {
  await shareStatement('December');
  const file = await shareStatement('January');
  expect(await file.text()).toBe('January');
});

it('deletes a shared file with the other temporary files', async () => {
  const file = await shareStatement('January');
  deleteTemporaryFiles();
  expect(file.exists).toBe(false);
});

it('does not fail when the user closes the print dialog', async () => {
  printAsync.mockRejectedValue(new Error('Printing did not complete'));
  await expect(printHtml('<p>Receipt</p>')).resolves.toBeUndefined();
});
