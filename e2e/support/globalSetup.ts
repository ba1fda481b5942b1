import { build } from 'vite';

import { DEV_ACCOUNTS } from '../../dev/accounts';
import { signIn } from './ApiClient';
import { buildGoPackage } from './buildGoPackage';
import { createScratchDatabase, dropScratchDatabase } from './databases';
import { writeSeedState } from './seedState';
import { TestServer } from './TestServer';

/** Lets the dev server seed `databaseName`, and signs each enrolled account in once. */
async function seedDatabase(databaseName: string): Promise<void> {
  const server = await TestServer.launch({ databaseName });
  try {
    const enrolledAccounts = DEV_ACCOUNTS.filter(account => account.totp_secret);
    const sessions = await Promise.all(
      enrolledAccounts.map(account => signIn(server.url, account)),
    );
    // A TOTP code is accepted once, and a test may sign in within the same time step.
    await server.query('UPDATE users SET totp_last_step = 0');
    // Escalating a seeded urgent task would show a notification at an arbitrary point in a test.
    await server.query('UPDATE tasks SET escalation_due_at = NULL');
    const sessionsByEmail = Object.fromEntries(
      sessions.map(session => [session.user.email, session]),
    );
    writeSeedState({ databaseName, sessionsByEmail });
  } finally {
    await server.close();
  }
}

export default async function setUpTestRun(): Promise<() => Promise<void>> {
  await Promise.all([buildGoPackage('./dev'), build({ logLevel: 'error' })]);
  const databaseName = await createScratchDatabase();
  const dropDatabase = () => dropScratchDatabase(databaseName);
  try {
    await seedDatabase(databaseName);
  } catch (error) {
    await dropDatabase();
    throw error;
  }
  return dropDatabase;
}
