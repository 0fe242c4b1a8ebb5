import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { S3 } from '@aws-sdk/client-s3';

import { findFreePorts, startProcess, waitUntil } from '../../dev/production/processes';

const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);
const Bucket = 'qamariya';
const credentials = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };

/** Starts SeaweedFS (`weed` on PATH) on loopback, with one empty bucket. */
export async function startSeaweedFs(directory) {
  const ports = await findFreePorts(PORT_FLAGS.length);
  const configPath = join(directory, 's3.json');
  const identity = {
    name: 'qamariya',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(configPath, JSON.stringify({ identities: [identity] }));

  const flags = [
    '-ip=127.0.0.1',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=16',
    `-dir=${directory}`,
    '-s3',
    `-s3.config=${configPath}`,
    '-s3.port.iceberg=0',
  ];
  const weed = startProcess(
    'weed',
    ['server', ...flags, ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`)],
    { cwd: directory }
  );
  const endpoint = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('s3.port')]}`;
  const client = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  await waitUntil('SeaweedFS', () => client.createBucket({ Bucket }));

  return {
    environment: {
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    listKeys: async () =>
      ((await client.listObjectsV2({ Bucket })).Contents ?? []).map((object) => object.Key),
    stop: () => weed.stop('SIGKILL'),
  };
}
