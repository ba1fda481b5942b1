import { randomUUID } from 'node:crypto';

import type { ChecklistSection } from '../src/api/generated';
import { ACCOUNTS } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  answerItem,
  getItemCard,
  HOSES_ITEM,
  PRESSURE_ITEM,
  publishTemplate,
} from './support/inspections';
import { createTask, findTurbine, getTask, transitionTask } from './support/tasks';
import type { TestServer } from './support/TestServer';

async function startChecklistTask(server: TestServer, sections?: ChecklistSection[]) {
  const template = await publishTemplate(server, sections);
  const task = await createTask(server, { template_version_id: template.id });
  return transitionTask(server, task, ['accepted', 'in_progress']);
}

test('acceptance check 6: a failed item needs a note', async ({ openPhone, server }) => {
  const optionalItems = Array.from({ length: 149 }, (_, index) => ({
    key: `bolt-${index}`,
    text: `Bolt ${index}`,
    required: false,
  }));
  const task = await startChecklistTask(server, [
    { title: 'Tower', items: optionalItems },
    { title: 'Gearbox', items: [HOSES_ITEM] },
  ]);
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('InspectionRun', { taskId: task.id });
  await phone.tap('Sections');
  await phone.tap(/^Gearbox/);
  await answerItem(phone, HOSES_ITEM.text, 'Fail');
  await phone.tap('Sections');
  await phone.tap(/^Tower/);
  await expect(getItemCard(phone, 'Bolt 0')).toBeInViewport();

  await phone.tap('Finish');

  await expect(
    getItemCard(phone, HOSES_ITEM.text).getByText('A failed item needs a note'),
  ).toBeInViewport();
  await expect(phone.getControl('Submit inspection')).toBeHidden();
});

test('acceptance check 7: a follow-up task refers to the failed item', async ({
  openPhone,
  server,
}) => {
  const client = server.getClient(ACCOUNTS.technician);
  const template = await publishTemplate(server, [{ title: 'Gearbox', items: [HOSES_ITEM] }]);
  const inspection = await client.call('createInspection', {
    inspectionCreate: {
      id: randomUUID(),
      turbine_id: (await findTurbine(server, 'T-04')).id,
      template_version_id: template.id,
      started_at: new Date().toISOString(),
      status: 'submitted',
      results: [
        {
          id: randomUUID(),
          item_key: HOSES_ITEM.key,
          result: 'fail',
          note: 'Weeping at the cooler',
        },
      ],
    },
  });
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('InspectionDetail', { inspectionId: inspection.id });
  await expect(phone.getByText('T-04')).toBeVisible();
  await phone.setOnline(false);

  await phone.tap('Create follow-up task');
  await phone.tap('Create task');
  await expect(phone.getByText('Follow-up · Not synced yet')).toBeVisible();
  await phone.setOnline(true);

  await expect(phone.getByText(/^Follow-up TSK-\d+ · Unassigned$/)).toBeVisible();
  const { items } = await client.call('listTasks', { sourceInspectionId: inspection.id });
  expect(items).toMatchObject([
    { turbine_id: inspection.turbine_id, source_item_key: HOSES_ITEM.key },
  ]);
});

test('a task completes on an inspection run offline across a restart', async ({
  openPhone,
  server,
}) => {
  const task = await startChecklistTask(server);
  const phone = await openPhone(ACCOUNTS.technician);
  await expect(phone.getByText(task.title)).toBeVisible();
  await phone.setOnline(false);
  await phone.navigate('TaskDetail', { taskId: task.id });
  await phone.tap('Start checklist');
  await phone.fill('Reading', '1,5');
  await phone.fill('What did you find?', 'Pump is noisy');
  await phone.tap('Add photo');
  await phone.tap('Take photo');
  await phone.tap('Done');
  await expect(phone.getByText('T-04 · Saved on this phone')).toBeVisible();

  await phone.restart();
  await phone.navigate('TaskDetail', { taskId: task.id });
  await phone.tap('Continue checklist');
  await answerItem(phone, HOSES_ITEM.text, 'Pass');
  await phone.tap('Finish');
  await phone.tap('Submit inspection');
  await expect(phone.getByText('Failed items')).toBeVisible();
  await phone.tap('Complete task');
  await expect(phone.getByText(/^Completed · /)).toBeVisible();
  await phone.setOnline(true);

  await expect.poll(async () => (await getTask(server, task.id)).status).toBe('completed');
  const [row] = await server.query<{ id: string }>(
    'SELECT id FROM inspections WHERE task_id = $1',
    [task.id],
  );
  const client = server.getClient(ACCOUNTS.supervisor);
  await expect
    .poll(async () => (await client.call('getInspection', { id: row?.id ?? '' })).results)
    .toContainEqual(
      expect.objectContaining({
        item_key: PRESSURE_ITEM.key,
        result: 'fail',
        reading: 1.5,
        note: 'Pump is noisy',
        attachments: [expect.objectContaining({ kind: 'photo' })],
      }),
    );
});

test('a reassigned task hands its answers to the new assignee', async ({ openPhone, server }) => {
  const task = await startChecklistTask(server);
  await server.getClient(ACCOUNTS.technician).call('createInspection', {
    inspectionCreate: {
      id: randomUUID(),
      task_id: task.id,
      turbine_id: task.turbine_id,
      template_version_id: task.template_version_id ?? '',
      started_at: new Date().toISOString(),
      status: 'draft',
      results: [{ id: randomUUID(), item_key: HOSES_ITEM.key, result: 'pass' }],
    },
  });
  await server.getClient(ACCOUNTS.supervisor).call('assignTask', {
    id: task.id,
    taskAssignment: {
      version: task.version,
      assignee_id: server.getUser(ACCOUNTS.secondTechnician).id,
    },
  });
  const phone = await openPhone(ACCOUNTS.secondTechnician);

  await phone.navigate('InspectionRun', { taskId: task.id });
  await expect(phone.getByText('Handed over by Callum Murray')).toBeVisible();
  await answerItem(phone, PRESSURE_ITEM.text, 'N/A');
  await phone.tap('Finish');
  await phone.tap('Submit inspection');

  await expect
    .poll(() =>
      server.query("SELECT 1 FROM inspections WHERE task_id = $1 AND status = 'submitted'", [
        task.id,
      ]),
    )
    .toHaveLength(1);
  await expect(getItemCard(phone, HOSES_ITEM.text)).toContainText('Answered by Callum Murray');
});

test('a published template reaches a technician', async ({ openPhone }) => {
  const supervisorPhone = await openPhone(ACCOUNTS.supervisor);
  const technicianPhone = await openPhone(ACCOUNTS.technician);
  await technicianPhone.navigate('InspectionRun');

  await supervisorPhone.tap('More');
  await supervisorPhone.tap('Templates');
  await supervisorPhone.tap('New template');
  await supervisorPhone.fill('Name', 'Hoist check');
  await supervisorPhone.tap('Add item to General');
  await supervisorPhone.fill('What to check', 'Chain is lubricated');
  await supervisorPhone.tap('Done');
  await supervisorPhone.tap('Publish');
  await supervisorPhone.tap('Publish now');

  await expect(supervisorPhone.getControl(/^Hoist check/)).toContainText('Published');
  await expect(technicianPhone.getControl('Start Hoist check')).toContainText('1 item · Version 1');
});
