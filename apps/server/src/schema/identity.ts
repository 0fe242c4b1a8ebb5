import { ROLES } from '@qamariya/contracts/http';
import { CONSENT_KINDS, KYC_STATUSES } from '@qamariya/contracts/identity';
import { LANGUAGES } from '@qamariya/contracts/language';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    /** E.164. Empty once the account is closed. */
    phone: text().notNull(),
    /** When a recovery last moved the account to another number. */
    phoneChangedAt: timestampColumn(),
    /** Empty before registration is complete and once the account is closed. */
    fullName: text().notNull().default(''),
    /** `foldName(fullName)`, for search. */
    foldedName: text().notNull().default(''),
    dob: date(),
    country: text().notNull(),
    roles: text({ enum: ROLES }).array().notNull(),
    kycStatus: text({ enum: KYC_STATUSES }).notNull().default('pending_kyc'),
    lang: text({ enum: LANGUAGES }).notNull(),
    crashReports: boolean().notNull().default(true),
    adMeasurement: boolean().notNull().default(true),
    noticeVersion: integer().notNull().default(0),
    pinHash: text().notNull(),
    failedPinCount: integer().notNull().default(0),
    pinLockedUntil: timestampColumn(),
    /** Set by an account recovery. */
    debitsHeldUntil: timestampColumn(),
    createdAt: timestampColumn().notNull(),
    closedAt: timestampColumn(),
  },
  (table) => [
    uniqueIndex()
      .on(table.phone)
      .where(sql`${table.closedAt} is null`),
    index().using('gin', table.foldedName.op('gin_trgm_ops'), table.phone.op('gin_trgm_ops')),
    index('users_extra_roles_index')
      .on(table.id)
      .where(sql`cardinality(${table.roles}) > 1`),
  ]
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    installationId: uuid().notNull(),
    tokenHash: text().notNull().unique(),
    /** HMAC(pepper, token ‖ pinDigest). It cannot be tested without the token. */
    pinVerifier: text().notNull(),
    createdAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)]
);

export const signInCodes = pgTable('sign_in_codes', {
  phoneHash: text().primaryKey(),
  codeHash: text().notNull(),
  failedAttemptCount: integer().notNull(),
  createdAt: timestampColumn().notNull(),
  expiresAt: timestampColumn().notNull(),
});

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    installationId: uuid().notNull(),
    model: text().notNull(),
    system: text().notNull(),
    appVersion: text().notNull(),
    /** A sign-in from an untrusted device alerts the user. */
    isTrusted: boolean().notNull(),
    lastSignInAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.installationId),
    index().on(table.installationId),
  ]
);

export const consentRecords = pgTable(
  'consent_records',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: CONSENT_KINDS }).notNull(),
    isGranted: boolean().notNull(),
    noticeVersion: integer().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.id)]
);
