import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { destination } from 'pino';

import { type Adapters, createLogger, systemClock } from '#platform';

import type { Config } from './config';
import { createKannelSender } from './kannel';

async function createFileStore(config: Config): Promise<Disk> {
  if (!config.S3_BUCKET)
    return new Disk(new FSDriver({ location: config.FILE_DIRECTORY ?? '', visibility: 'private' }));

  // The AWS SDK is large, so only a deployment that uses it loads it.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket: config.S3_BUCKET,
      endpoint: config.S3_ENDPOINT,
      region: config.S3_REGION,
      credentials: {
        accessKeyId: config.S3_ACCESS_KEY_ID,
        secretAccessKey: config.S3_SECRET_ACCESS_KEY,
      },
      forcePathStyle: true,
      supportsACL: false,
      visibility: 'private',
    })
  );
}

export async function createAdapters(config: Config): Promise<Adapters> {
  const logger = createLogger(
    config.LOG_LEVEL,
    destination({ sync: false, minLength: 4096, periodicFlush: 500 })
  );
  return {
    logger,
    clock: systemClock,
    sms: createKannelSender(config.KANNEL_URL, logger),
    fileStore: await createFileStore(config),
  };
}
