import type { StdioOptions } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import manifest from '../../package.json';
import { DEV_SECRETS, type DevServerOptions } from '../server/dev-server';
import { type ChildProcessHandle, findFreePorts, startProcess, waitUntil } from './processes';

const SERVER_SCRIPT = fileURLToPath(new URL('../../dist/server/main.js', import.meta.url));

/** The Node options of `npm start`. */
export const START_FLAGS = manifest.scripts.start
  .split(' ')
  .filter((word) => word.startsWith('--'));

/** What a TLS proxy adds to each request. */
export const PROXY_HEADERS = { 'X-Forwarded-Proto': 'https' };

export interface NodeServer extends ChildProcessHandle {
  url: string;
}

/** The configuration of a built server that shares the database and files of a dev server. */
export function buildEnvironment(
  { databaseUrl, fileDirectory }: DevServerOptions,
  overrides: NodeJS.ProcessEnv
): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: databaseUrl,
    FILE_DIRECTORY: fileDirectory,
    PIN_PEPPER: DEV_SECRETS.pepper,
    ENCRYPTION_KEYS: DEV_SECRETS.encryptionKeys.join(),
    HOST: '127.0.0.1',
    TLS_PROXIES: 'loopback',
    ...overrides,
  };
}

export function startServerCommand(
  env: NodeJS.ProcessEnv,
  ...commandArguments: string[]
): ChildProcessHandle {
  return startProcess(process.execPath, [SERVER_SCRIPT, ...commandArguments], { env });
}

/** Starts `script`, by default the built server, and waits until it answers at `/ready`. */
export async function startBuiltServer(
  environment: NodeJS.ProcessEnv,
  {
    script = SERVER_SCRIPT,
    nodeArguments = START_FLAGS,
    stdio,
  }: { script?: string; nodeArguments?: string[]; stdio?: StdioOptions } = {}
): Promise<NodeServer> {
  const [port] = await findFreePorts(1);
  const server = startProcess(process.execPath, [...nodeArguments, script], {
    env: { ...environment, PORT: String(port) },
    stdio,
  });
  const url = `http://127.0.0.1:${port}`;

  let hasExited = false;
  void server.exitCode.then(() => (hasExited = true));
  await waitUntil(script, async () => hasExited || (await fetch(`${url}/ready`)).ok);
  if (hasExited) throw new Error(`${script} exited: ${server.output}`);
  return Object.assign(server, { url });
}
