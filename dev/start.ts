import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { launchDevServer } from './server/launch';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
const hostname = values.lan ? getLanAddress() : '127.0.0.1';
const appPort = process.env.APP_PORT ?? '8081';

const server = await launchDevServer({ host: values.lan ? '0.0.0.0' : undefined, isEmpty: false });
console.log(`App      http://localhost:${appPort}`);
if (values.lan) console.log(`Phone    exp://${hostname}:${appPort}`);

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const bundler = spawn(process.execPath, [expoCli, 'start', '--port', appPort], {
  cwd: new URL('./app', import.meta.url),
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_API_URL: `http://${hostname}:${new URL(server.url).port}`,
  },
});

for (const signal of ['SIGINT', 'SIGTERM'] as const)
  process.once(signal, () => bundler.kill(signal));
await once(bundler, 'exit');
await server.stop();
