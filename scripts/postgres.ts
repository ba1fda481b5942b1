import { Client, type QueryResultRow } from 'pg';

import { DATABASE_URL } from './environment';

/** Every PostgreSQL server has this database, so it is used to create and drop the others. */
export const MAINTENANCE_DATABASE = 'postgres';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Returns the URL of `databaseName` on the PostgreSQL server at DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseName: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}
