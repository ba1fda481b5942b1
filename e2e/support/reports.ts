/** Arranges reports through the API, and operates the report editor's composite fields. */
import { randomUUID } from 'node:crypto';

import type { Report, ReportCreate } from '../../src/api/generated';
import { HOUR_MS, toInstant } from '../../src/domain/siteTime';
import { ACCOUNTS } from './accounts';
import type { Phone } from './Phone';
import { findTurbine } from './tasks';
import type { TestServer } from './TestServer';

/** By default, `ACCOUNTS.technician` submits the report on T-04. */
export async function createReport(
  server: TestServer,
  overrides: Partial<ReportCreate> = {},
): Promise<Report> {
  const reportCreate: ReportCreate = {
    id: randomUUID(),
    turbine_id: (await findTurbine(server, 'T-04')).id,
    error_codes: ['E-104'],
    started_at: toInstant(Date.now() - 2 * HOUR_MS),
    ended_at: toInstant(Date.now() - HOUR_MS),
    problem: 'Blade C pack at 19 V under load',
    solution: 'Recharged the pack and ran one pitch test.',
    status: 'submitted',
    ...overrides,
  };
  return server.getClient(ACCOUNTS.technician).call('createReport', { reportCreate });
}

export async function chooseTurbine(phone: Phone, tag: string): Promise<void> {
  await phone.tap(/^Turbine(:|$)/);
  await phone.tap(new RegExp(`^${tag} ·`));
}

export async function moveEndBeforeStart(phone: Phone): Promise<void> {
  await phone.tap(/^End: /);
  await phone.tap('1 hour earlier');
  await phone.tap('Done');
}
