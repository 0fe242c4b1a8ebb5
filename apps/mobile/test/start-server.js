const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Starts the real server with sample data in a child process, for all test files to share. */
module.exports = async function startServer() {
  const serverProcess = fork(path.join(__dirname, '../../../test/harness/sample-server.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;

  const [sample] = await Promise.race([
    once(serverProcess, 'message'),
    once(serverProcess, 'exit'),
  ]);
  if (!sample?.url) throw new Error('The sample server exited before it was ready');
  process.env.EXPO_PUBLIC_API_URL = sample.url;
  process.env.SAMPLE_SERVER = JSON.stringify(sample);
};
