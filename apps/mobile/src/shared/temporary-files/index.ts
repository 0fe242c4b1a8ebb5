import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Holds personal files while they are shown or shared, so that one call deletes them all. */
function ensureDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'personal');
  directory.create({ idempotent: true });
  return directory;
}

/** Takes over a file that the camera or a picker wrote to the cache. Resolves with its new URI. */
export async function adoptTemporaryFile(uri: string): Promise<string> {
  const source = new File(uri);
  const destination = new File(ensureDirectory(), source.name);
  await source.move(destination);
  return destination.uri;
}

export function createTemporaryFile(filename: string): File {
  const file = new File(ensureDirectory(), filename);
  file.create({ overwrite: true });
  return file;
}

/** Returns a URI from which a player can read `content`. */
export function writeTemporaryVideo(content: ArrayBuffer): string {
  const file = createTemporaryFile(`${randomUUID()}.mp4`);
  file.write(new Uint8Array(content));
  return file.uri;
}

export function deleteTemporaryFiles(): void {
  ensureDirectory().delete();
}
