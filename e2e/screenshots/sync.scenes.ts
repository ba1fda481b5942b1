import { HOUR_MS } from '../../src/domain/siteTime';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { goOfflineOnTask, submitTaskReport } from '../support/offlineWork';
import { createTask } from '../support/tasks';

const SAVED_TOAST = /^Report saved/;
const LONG_TITLE =
  'Slip ring overheating after the storm, with brush dust in the generator housing';

test('pending, refused and conflicting work', async ({ openPhone, server, capture }) => {
  const task = await createTask(server, { title: LONG_TITLE, error_codes: ['E-104'] });
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('Sync');
  await expect(phone.getByText('Last synced just now')).toBeVisible();
  await capture(phone, 'empty');
  await phone.tap('Back');

  await goOfflineOnTask(phone, task);
  await phone.tap('Accept');
  await phone.tap(/^Start/);
  await phone.page.clock.setSystemTime(Date.now() + HOUR_MS);
  await submitTaskReport(phone, task, 'Replaced the brushes and cleaned the housing.');
  await expect(phone.page.getByText(SAVED_TOAST)).toBeHidden();
  await capture(phone, 'record-pending');
  await phone.tap('Back');
  await capture(phone, 'today-offline');
  await phone.tap('3 to sync');
  await capture(phone, 'pending');
  await phone.tap('Actions for Task accepted');
  await phone.tap('Discard');
  await expect(phone.getByText('Discard these changes?')).toBeVisible();
  await capture(phone, 'discard');
  await phone.tap('Keep');

  await server
    .getClient(ACCOUNTS.supervisor)
    .call('updateTask', { id: task.id, taskUpdate: { ...task, priority: 'high' } });
  await phone.setOnline(true);
  await expect(phone.getByText('Not accepted by the server')).toBeVisible();
  await capture(phone, 'needs-attention', { fullHeight: true });
  await phone.navigate('TaskDetail', { taskId: task.id });
  await capture(phone, 'record-conflict');
});

test('a failed upload, a failing server and an expiring session', async ({
  openPhone,
  server,
  capture,
}) => {
  const task = await createTask(server, { error_codes: ['E-104'] });
  const phone = await openPhone(ACCOUNTS.technician);
  await goOfflineOnTask(phone, task);
  await phone.navigate('ReportEditor', { taskId: task.id });
  await phone.tap('Add photo');
  await phone.tap('Take photo');
  await phone.tap('Done');
  await submitTaskReport(phone, task, 'Replaced the brushes.');
  await phone.tap('Back');
  await phone.tap('2 to sync');
  await expect(phone.page.getByText(SAVED_TOAST)).toBeHidden();
  await capture(phone, 'upload-pending');

  await phone.failRequests('/attachments', 413, 'too_large');
  await phone.failRequests('/sync/changes');
  await phone.setOnline(true);
  await expect(phone.getByText('Upload failed')).toBeVisible();
  await expect(phone.getByText('Could not sync')).toBeVisible();
  await capture(phone, 'upload-failed');

  await phone.page.clock.setSystemTime(Date.now() + 11.25 * HOUR_MS);
  await phone.restart();
  await expect(phone.getControl('Sign in again')).toBeVisible();
  await capture(phone, 'today-expiring');
});
