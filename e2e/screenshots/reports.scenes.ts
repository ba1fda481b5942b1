import { randomUUID } from 'node:crypto';

import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createReport, moveEndBeforeStart } from '../support/reports';
import { createTask, transitionTask } from '../support/tasks';

test('report editor', async ({ openPhone, server, capture }) => {
  const task = await createTask(server, {
    title: 'Pitch battery fault, blade C',
    error_codes: ['E-104'],
  });
  await transitionTask(server, task, ['accepted', 'in_progress']);
  const phone = await openPhone(ACCOUNTS.technician);

  await phone.navigate('ReportEditor');
  await expect(phone.getControl('Continue your draft')).toBeVisible();
  await capture(phone, 'editor-blank');
  await phone.tap('Submit report');
  await capture(phone, 'editor-errors');
  await phone.tap('Turbine');
  await capture(phone, 'editor-turbines');
  await phone.tap(/^T-04/);
  await phone.fill('Error codes', '2:1, e#9, ');
  await phone.fill('Error codes', 'e-3');
  await capture(phone, 'editor-suggestions');
  await phone.tap('Close');

  await phone.restart();
  await phone.tap('More');
  await phone.navigate('ReportEditor', { taskId: task.id });
  await phone.fill('Solution applied', 'Replaced the pack and ran two pitch tests.');
  await capture(phone, 'editor', { fullHeight: true });
  await moveEndBeforeStart(phone);
  await phone.tap('Submit report');
  await capture(phone, 'editor-end-error');
  await phone.tap(/^End: /);
  await capture(phone, 'editor-time');
  await phone.tap('Done');
  await phone.tap('Delete draft');
  await capture(phone, 'editor-delete');
  await phone.tap('Keep');
  await phone.navigate('Drafts');
  await capture(phone, 'drafts');
});

test('report with revisions', async ({ openPhone, server, capture }) => {
  const report = await createReport(server, { task_id: (await createTask(server)).id });
  const { id, turbine_id, task_id, started_at, ended_at, problem, status } = report;
  await server.getClient(ACCOUNTS.technician).call('updateReport', {
    id,
    reportUpdate: {
      ...{ turbine_id, task_id, started_at, ended_at, problem, status },
      revision: 1,
      error_codes: ['E-104', 'PITCH_BATT_C_UNDERV1'],
      solution: 'Replaced the pack, cleaned both terminals and ran two pitch tests.',
      parts: '1 × battery pack 24 V\n2 × terminal cover',
    },
  });
  await server.getClient(ACCOUNTS.supervisor).call('reviewReport', {
    id,
    reportReviewInput: {
      decision: 'changes_requested',
      revision: 2,
      note: 'Add the serial of the new pack.',
    },
  });
  const phone = await openPhone(ACCOUNTS.technician, { timezoneId: 'Europe/Oslo' });

  await phone.navigate('ReportDetail', { reportId: id });
  await expect(phone.getByText('Pitch battery voltage low')).toBeVisible();
  await capture(phone, 'detail', { fullHeight: true });
  for (const revision of [2, 1]) {
    await phone.tap(new RegExp(`^Revision ${revision}`));
    await capture(phone, `revision-${revision}`);
    await phone.tap('Back');
  }
  await phone.tap('Amend report');
  await capture(phone, 'amendment');
  await phone.failRequests('/reports', 409, 'stale_revision');
  await phone.fill('Parts used', 'Battery pack 24 V, serial 88213');
  await phone.tap('Save amendment');
  await expect(phone.getControl('Correct report')).toBeVisible();
  await expect(phone.page.getByRole('status')).toBeHidden();
  await capture(phone, 'detail-refused', { fullHeight: true });
  await phone.tap('Correct report');
  await capture(phone, 'correction');
});

test('unavailable report', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.otherSiteTechnician);
  await phone.navigate('Drafts');
  await expect(phone.getByText('No drafts')).toBeVisible();
  await capture(phone, 'drafts-empty');

  const restoreRequests = await phone.delayRequests('/reports');
  await phone.navigate('ReportDetail', { reportId: randomUUID() });
  await capture(phone, 'detail-loading');
  await restoreRequests();
  await expect(phone.getByText('Report not found')).toBeVisible();
  await capture(phone, 'detail-not-found');
  await phone.setOnline(false);
  await capture(phone, 'detail-offline');
});

test('a colleague’s report', async ({ openPhone, server, capture }) => {
  const report = await createReport(server);
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.navigate('Drafts');
  await expect(phone.getByText('Your team’s drafts')).toBeVisible();
  await capture(phone, 'drafts-team');
  await phone.navigate('ReportDetail', { reportId: report.id });
  await capture(phone, 'detail-supervisor');
  await phone.navigate('ReportEditor', { reportId: report.id });
  await capture(phone, 'editor-denied');
});
