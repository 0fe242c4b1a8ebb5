import { pathToFileURL } from 'node:url';

import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { destination } from 'pino';

import { type Adapters, type Biller, createLogger, systemClock } from '#platform';

import type { Config } from './config';
import { createKannelSender } from './kannel';

const BILLER_METHODS: (keyof Biller)[] = ['getAccount', 'submitPayment', 'getPaymentStatus'];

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

async function loadBiller(modulePath: string): Promise<Biller> {
  const { default: biller } = (await import(pathToFileURL(modulePath).href)) as {
    default?: Partial<Biller>;
  };
  const missingMethods = BILLER_METHODS.filter((method) => typeof biller?.[method] !== 'function');
  if (missingMethods.length > 0)
    throw new Error(`The default export of BILLER_MODULE lacks ${missingMethods.join(', ')}`);
  return biller as Biller;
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
    biller: config.BILLER_MODULE ? await loadBiller(config.BILLER_MODULE) : undefined,
    fileStore: await createFileStore(config),
  };
}
