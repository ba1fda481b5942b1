import type { Session } from '../../src/api/generated';

/** What the global setup passes to the worker processes, through their environment. */
export interface SeedState {
  /** The seeded database that each test copies. */
  databaseName: string;
  /** A session in that database for each enrolled account. */
  sessionsByEmail: Record<string, Session>;
}

export function writeSeedState(state: SeedState): void {
  process.env.E2E_SEED_STATE = JSON.stringify(state);
}

export function readSeedState(): SeedState {
  if (!process.env.E2E_SEED_STATE) {
    throw new Error('E2E_SEED_STATE is not set: run the tests with playwright.config.ts');
  }
  return JSON.parse(process.env.E2E_SEED_STATE) as SeedState;
}
