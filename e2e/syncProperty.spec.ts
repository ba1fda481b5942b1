import { writeFile } from 'node:fs/promises';

import { expect, test as base } from './support/fixtures';
import { runSchedule } from './syncSimulation/runSchedule';
import { SimulationServer } from './syncSimulation/SimulationServer';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const LAST_SEED = FIRST_SEED + Number(process.env.SYNC_SCHEDULE_COUNT ?? 20) - 1;
const SEEDS_PER_TEST = 50;

const test = base.extend<{ backend: SimulationServer }>({
  backend: async ({ server }, use) => {
    const backend = new SimulationServer(server);
    await backend.open();
    await use(backend);
    await backend.close();
  },
});

test.describe.configure({ timeout: 600_000 });

for (let startSeed = FIRST_SEED; startSeed <= LAST_SEED; startSeed += SEEDS_PER_TEST) {
  const endSeed = Math.min(startSeed + SEEDS_PER_TEST - 1, LAST_SEED);

  test(`schedules ${startSeed} to ${endSeed} lose, duplicate and strand nothing`, async ({
    backend,
  }, testInfo) => {
    const totals = { savedCount: 0, appliedCount: 0, refusedCount: 0 };

    for (let seed = startSeed; seed <= endSeed; seed += 1) {
      const result = await test.step(`seed ${seed}`, () => runSchedule(backend, { seed }));
      if (result.violations.length > 0) {
        await writeFile(testInfo.outputPath(`seed-${seed}.txt`), result.trace.join('\n'));
      }
      expect.soft(result.violations, `violations with seed ${seed}`).toEqual([]);
      totals.savedCount += result.savedCount;
      totals.appliedCount += result.appliedCount;
      totals.refusedCount += result.refusedCount;
    }

    console.log(`Edits of schedules ${startSeed} to ${endSeed}: ${JSON.stringify(totals)}`);
    // The invariants would also hold if the server refused everything.
    expect(totals.appliedCount).toBeGreaterThan(totals.refusedCount);
  });
}

test('the invariants fail when writes carry no idempotency key', async ({ backend }) => {
  const violations: string[] = [];

  for (const seed of [1, 2, 3]) {
    const result = await runSchedule(backend, { seed, removesIdempotencyKeys: true });
    violations.push(...result.violations);
  }

  expect(violations).toContainEqual(
    expect.stringContaining('was applied but is listed as refused'),
  );
});
