import { PHOTO_EDGES, type PhotoSize } from '@qamariya/contracts/media';
import { and, eq } from 'drizzle-orm';

import { type Context, type FileReply, requireRow } from '#platform';
import { files } from '#schema/media';

import { isUnexpired, registerFile } from './file-lifetime';
import { transcodePhoto } from './transcode-photo';

const CONTENT_TYPE = 'image/webp';
const SHRINK_FACTOR = 0.85;

const ENCODINGS: Record<PhotoSize, { quality: number; maxBytes: number }> = {
  // A first store screen loads eight thumbnails and must stay under 150 kB.
  thumbnail: { quality: 62, maxBytes: 16_000 },
  full: { quality: 72, maxBytes: Infinity },
};

/** Encodes a photo within `maxEdge` pixels, and shrinks it further until it fits its byte limit. */
async function encodeRendition(bytes: Buffer, size: PhotoSize, maxEdge: number): Promise<Buffer> {
  const { quality, maxBytes } = ENCODINGS[size];
  const content = await transcodePhoto(bytes, maxEdge, (image) => image.webp({ quality }));
  if (content.length <= maxBytes) return content;
  return encodeRendition(bytes, size, Math.floor(maxEdge * SHRINK_FACTOR));
}

/** Stores a public photo in every size of `PHOTO_EDGES` and returns its id. */
export async function savePhoto(context: Context, ownerId: string, bytes: Buffer): Promise<string> {
  const renditions = await Promise.all(
    Object.entries(PHOTO_EDGES).map(async ([size, maxEdge]) => ({
      size,
      content: await encodeRendition(bytes, size as PhotoSize, maxEdge),
    }))
  );
  const id = await registerFile(
    context,
    { ownerId, visibility: 'public', contentType: CONTENT_TYPE },
    bytes
  );
  await Promise.all(
    renditions.map(({ size, content }) => context.fileStore.put(`${id}/${size}`, content))
  );
  return id;
}

export async function readPhoto(
  { db, clock, fileStore }: Context,
  id: string,
  size: PhotoSize
): Promise<FileReply> {
  requireRow(
    await db
      .select({ id: files.id })
      .from(files)
      .where(and(eq(files.id, id), eq(files.visibility, 'public'), isUnexpired(clock.now())))
  );
  return {
    contentType: CONTENT_TYPE,
    content: Buffer.from(await fileStore.getBytes(`${id}/${size}`)),
    isImmutable: true,
  };
}
