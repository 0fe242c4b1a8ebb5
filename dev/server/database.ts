import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://qamariya:qamariya@localhost:5432/qamariya';
const ENV_FILE = new URL('../../.env', import.meta.url);

/** Reads `DATABASE_URL` from the environment, then from `.env`, then uses the default. */
export function getDatabaseUrl(): string {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export function generateTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(getDatabaseUrl(), `qamariya_test_${randomBytes(6).toString('hex')}`);
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(
  databaseUrl: string,
  query: string,
  values?: string[]
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
    return await client.query(query, values);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, then set DATABASE_URL or run: ` +
        `sudo -u postgres psql -c "CREATE ROLE qamariya LOGIN CREATEDB PASSWORD 'qamariya'"`
    );
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(
  databaseUrl: string,
  templateName = 'template0'
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name]
  );
  if (rowCount !== 0) return;

  // Text search needs a UTF-8 locale. macOS and Windows have no C.UTF-8.
  const locale = process.platform === 'linux' ? 'C.UTF-8' : 'en_US.UTF-8';
  await runMaintenanceQuery(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8' locale '${locale}'`
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`
  );
}
