import { PassThrough, Readable } from 'node:stream';

import type { privacyEndpoints } from '@qamariya/contracts/privacy';
import { HOUR_MS } from '@qamariya/contracts/time';
import { ZipFile } from 'yazl';

import { runWithPin } from '#modules/identity';
import { listOwnedFiles, readFileContent } from '#modules/media';
import { consumeRateLimit, type FileReply, type RateLimit, type RouteRequest } from '#platform';

import type { Policies } from './close-account';
import { streamJson } from './stream-json';

const EXPORT_LIMIT: RateLimit = { name: 'data-export', maxAttempts: 5, windowMs: HOUR_MS };

const README = `بياناتك في قمرية
مجلد data فيه سجلاتك، ملف لكل خدمة. مجلد files فيه صورك ومقاطع الفيديو.
المبالغ بالريال اليمني الكامل، وبالسنت للدولار، وبالهللة للريال السعودي. الأوقات بتوقيت غرينتش.

Your data at Qamariya
"data" holds your records, one file for each service. "files" holds your photos and videos.
Amounts are in whole Yemeni rials, US cents and Saudi halalas. Times are in UTC.
`;

const FILE_EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/webp': 'webp',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
};

/** Streams a ZIP archive with one JSON file per policy and every file that the user uploaded. */
export async function exportArchive(
  policies: Policies,
  request: RouteRequest<typeof privacyEndpoints.exportData>
): Promise<FileReply> {
  const { context } = request;
  const user = await runWithPin(request, (_tx, lockedUser) => lockedUser);
  await consumeRateLimit(context, EXPORT_LIMIT, user.id);

  const archive = new ZipFile();
  const content = new PassThrough();
  const abortDownload = (error: Error): void => void content.destroy(error);
  // Each entry is read when its turn comes, so that only one is in memory at a time.
  function addEntry(path: string, compress: boolean, openStream: () => Promise<Readable>): void {
    archive.addReadStreamLazy(path, { compress }, (provideStream) => {
      openStream().then(
        (stream) => provideStream(null, stream.on('error', abortDownload)),
        abortDownload
      );
    });
  }

  archive.addBuffer(Buffer.from(README), 'README.txt');
  for (const policy of policies) {
    addEntry(`data/${policy.name}.json`, true, async () =>
      streamJson(await policy.exportData(context.db, user, context.keyring))
    );
  }
  for (const file of await listOwnedFiles(context, user.id)) {
    const path = `files/${file.id}.${FILE_EXTENSIONS[file.contentType]}`;
    addEntry(path, false, async () => Readable.from(await readFileContent(context, file)));
  }
  archive.on('error', abortDownload).outputStream.pipe(content);
  archive.end();
  return { contentType: 'application/zip', filename: 'qamariya-data.zip', content };
}
