import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const OUTPUT_DIRECTORY = 'dist/web';

async function precompressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await cp('apps/mobile/dist/web', OUTPUT_DIRECTORY, { recursive: true });
const filenames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  filenames
    .filter((name) => /\.(js|css|ttf|wasm)$/.test(name))
    .map((name) => precompressFile(join(OUTPUT_DIRECTORY, name)))
);
