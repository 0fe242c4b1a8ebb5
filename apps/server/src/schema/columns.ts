import { CURRENCIES, type Currency } from '@qamariya/contracts/money';
import {
  bigint,
  customType,
  type PgBigInt53BuilderInitial,
  type PgTextBuilderInitial,
  type PgTimestampBuilderInitial,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

export const amountColumn = (): PgBigInt53BuilderInitial<''> => bigint({ mode: 'number' });
export const currencyColumn = (): PgTextBuilderInitial<'', [Currency, ...Currency[]]> =>
  text({ enum: CURRENCIES });

/** Millisecond precision matches `Date`, so a value survives a round trip through a cursor. */
export const timestampColumn = (): PgTimestampBuilderInitial<''> =>
  timestamp({ withTimezone: true, precision: 3 });

/** Holds only results of `Keyring.encrypt`: key rotation re-encrypts every column of this type. */
export const bytesColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
