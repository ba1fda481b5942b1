import { randomUUID } from 'node:crypto';

import { DAY_MS, toInstant } from '../src/domain/siteTime';
import { ACCOUNTS } from './support/accounts';
import { askQuestion } from './support/assistant';
import { expect, test } from './support/fixtures';
import { chooseTurbine, createReport } from './support/reports';
import { findTurbine } from './support/tasks';

test('disables the assistant offline', async ({ openPhone }) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.setOnline(false);

  await phone.tap('Assistant');

  await expect(phone.getByText('Assistant needs a connection')).toBeVisible();
  await expect(phone.getField('Question')).not.toBeEditable();
  await expect(phone.getControl('Send question')).toBeDisabled();
});

test('cites the reports of a recurring fault, and opens one', async ({ openPhone, server }) => {
  const { site_id } = await findTurbine(server, 'T-01');
  const turbine = await server.getClient(ACCOUNTS.supervisor).call('createTurbine', {
    turbineCreate: { id: randomUUID(), site_id, tag: 'T-00', model: 'MM92' },
  });
  const report = await createReport(server, {
    turbine_id: turbine.id,
    problem: 'Charger fuse blown',
  });
  await createReport(server, { turbine_id: turbine.id });
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.tap('Assistant');
  await chooseTurbine(phone, 'T-00');

  await askQuestion(phone, 'Does this turbine have recurring faults?');

  await expect(phone.getByText(/^Pitch battery voltage low .*: 2 reports/)).toBeVisible();
  await phone.tap(new RegExp(`^${report.reference_number},`));
  await expect(phone.getByText('Charger fuse blown')).toBeVisible();
});

test('has a fix from beyond the cached period offline, once its task has arrived', async ({
  openPhone,
  server,
}) => {
  const solution = 'Rewired the battery box heater.';
  const repairedAt = toInstant(Date.now() - 400 * DAY_MS);
  const turbine = await findTurbine(server, 'T-12');
  const report = await createReport(server, {
    turbine_id: turbine.id,
    solution,
    started_at: repairedAt,
    ended_at: repairedAt,
  });
  await server.query('UPDATE reports SET updated_at = started_at WHERE id = $1', [report.id]);
  const pulledCodeUrls: string[] = [];
  const phone = await openPhone(ACCOUNTS.technician, {
    beforeLaunch: async ({ page }) => {
      page.on(
        'requestfinished',
        request => request.url().includes('/past-fixes') && pulledCodeUrls.push(request.url()),
      );
    },
  });
  // The technician's seeded tasks have two codes.
  await expect.poll(() => pulledCodeUrls).toHaveLength(2);

  await phone.setOnline(false);
  await phone.tap(/Pitch battery fault, blade B/);
  await phone.tap(new RegExp(solution));

  await expect(phone.getByText(report.problem)).toBeVisible();
});

test('explains a code that a supervisor has added to the catalogue', async ({ openPhone }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.tap('More');
  await phone.tap(/^Error codes/);
  await phone.tap('Add code');
  await phone.fill('Code', 'e-001');
  await phone.fill('Meaning', 'Ice on the blades');
  await phone.tap('Save code');
  await phone.tap('Back');

  await phone.tap('Assistant');
  await askQuestion(phone, 'What does E-001 mean?');

  await expect(phone.getByText(/means “Ice on the blades”/)).toBeVisible();
});
