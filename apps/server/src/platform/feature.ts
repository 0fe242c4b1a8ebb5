import type { ActivityKind } from '@qamariya/contracts/activity';
import type { Language, LocalizedText } from '@qamariya/contracts/language';
import type { Account } from '@qamariya/contracts/ledger';
import type { Money } from '@qamariya/contracts/money';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Keyring } from './crypto';
import type { Executor, Transaction } from './database/transaction';
import type { Route } from './http/route';
import type { Job } from './jobs';
import type { Sweep } from './sweeps';

/** What a module contributes to the server and to the modules that span all others. */
export interface Feature {
  routes?: Route[];
  jobs?: Job[];
  sweeps?: Sweep[];
  queues?: Queue[];
  activitySources?: ActivitySource[];
  holdings?: Holding[];
  personalData?: PersonalDataPolicy;
}

export interface Queue {
  name: string;
  routes: Route[];
  summarize(executor: Executor): Promise<{ openCount: number; oldestAt: Date | null }>;
}

/** Maps the rows of `table` to activity rows. Needs an index on (userId, createdAt, id). */
export interface ActivitySource {
  kind: ActivityKind;
  table: PgTable;
  filter?: SQL;
  userId: SQLWrapper;
  id: SQLWrapper;
  /** Defaults to `id`. */
  refId?: SQLWrapper;
  createdAt: SQLWrapper;
  /** Negative when money left the wallet. */
  amount: SQLWrapper;
  currency: SQLWrapper;
  /** Yields an `ActivityStatus`. Defaults to `completed`. */
  status?: SQLWrapper;
  selectCounterparty?: (language: Language) => SQLWrapper;
  masksCounterparty?: boolean;
}

/** A holding account whose balance must equal the total of a module's open items. */
export interface Holding {
  account: Account;
  /** Returns one total per currency, with the sign of the account's balance. */
  sumOpenItems(executor: Executor): Promise<Money[]>;
}

export interface ClosureBlocker {
  code: string;
  text: LocalizedText;
  /** The app route on which the user settles it. */
  path: string;
}

export interface DataSubject {
  id: string;
  phone: string;
  fullName: string;
}

export interface PersonalDataPolicy {
  /** The name of this module's part of a data export. */
  name: string;
  /** Every table of the module that refers to a user. */
  tables: PgTable[];
  exportData(executor: Executor, user: DataSubject, keyring: Keyring): Promise<unknown>;
  listClosureBlockers?(tx: Transaction, user: DataSubject): Promise<ClosureBlocker[]>;
  /** Lists records shared with other users. Erasure redacts their stored replies and audit details. */
  listSharedRecords?(tx: Transaction, user: DataSubject): Promise<{ id: string }[]>;
  /** Omitted only when `tables` hold nothing but the anonymous user id and amounts. */
  eraseData?(tx: Transaction, user: DataSubject): Promise<unknown>;
}
