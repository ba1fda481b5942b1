import { randomBytes } from 'node:crypto';

import { MAINTENANCE_DATABASE, queryDatabase } from '../../scripts/postgres';

/** Creates a uniquely named copy of `templateName`, by default PostgreSQL's empty template. */
export async function createScratchDatabase(templateName = 'template0'): Promise<string> {
  const databaseName = `uptower_e2e_${randomBytes(6).toString('hex')}`;
  await queryDatabase(
    MAINTENANCE_DATABASE,
    `CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`,
  );
  return databaseName;
}

export async function dropScratchDatabase(databaseName: string): Promise<void> {
  await queryDatabase(MAINTENANCE_DATABASE, `DROP DATABASE ${databaseName} WITH (FORCE)`);
}
