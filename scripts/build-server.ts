import { cp, readFile, rm, writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

import manifest from '../package.json';

/** These load native code or files of their own, so they are installed instead of bundled. */
const EXTERNAL_PACKAGES = ['@node-rs/argon2', 'graphile-worker', 'pg', 'pino', 'sharp'];

const lockfile = JSON.parse(await readFile('package-lock.json', 'utf8')) as {
  packages: Record<string, { version: string }>;
};
const dependencies = Object.fromEntries(
  EXTERNAL_PACKAGES.map((name) => [name, lockfile.packages[`node_modules/${name}`]?.version])
);
const { name, version, engines, scripts } = manifest;

await Promise.all(
  ['dist/server', 'dist/migrations'].map((path) => rm(path, { recursive: true, force: true }))
);
await build({
  entryPoints: ['apps/server/src/main.ts'],
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: EXTERNAL_PACKAGES,
  // Bundled CommonJS packages call `require` for Node's own modules.
  banner: {
    js: "import { createRequire as createModuleRequire } from 'node:module'; const require = createModuleRequire(import.meta.url);",
  },
});
await cp('apps/server/migrations', 'dist/migrations', { recursive: true });
await writeFile(
  'dist/package.json',
  JSON.stringify(
    {
      name,
      version,
      private: true,
      type: 'module',
      engines,
      scripts: { start: scripts.start.replace('dist/', '') },
      dependencies,
    },
    null,
    2
  )
);
