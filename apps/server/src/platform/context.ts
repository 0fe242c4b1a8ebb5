import type { Disk } from 'flydrive';

import type { Biller } from './biller';
import type { Clock } from './clock';
import type { Keyring } from './crypto';
import type { Database } from './database/connection';
import type { Logger } from './logger';

export interface SmsSender {
  /** Rejects when delivery should be retried. */
  send(message: { phone: string; text: string }): Promise<void>;
}

/** The dependencies that an entry point passes to the server. */
export interface Adapters {
  clock: Clock;
  sms: SmsSender;
  /** Without one, bills and bundles are unavailable. */
  biller?: Biller;
  fileStore: Disk;
  logger: Logger;
}

export interface Context extends Adapters {
  db: Database;
  keyring: Keyring;
}
