import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { answerItem, HOSES_ITEM, PRESSURE_ITEM, publishTemplate } from '../support/inspections';
import { findTurbine } from '../support/tasks';

test('the seeded service checklist', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('InspectionRun');
  await expect(phone.getByText('Continue')).toBeVisible();
  await capture(phone, 'start');
  await phone.tap(/42 of 58 answered/);
  await expect(phone.getByText('Breather filter dry and clean')).toBeInViewport();
  await phone.tap('Next unanswered');
  await expect(phone.getByText('What did you find?')).not.toBeInViewport();
  await capture(phone, 'next-unanswered');
  await phone.tap('Sections');
  await capture(phone, 'sections');
  await phone.tap(/^Gearbox/);
  await capture(phone, 'run');
});

test('finishing with a failure', async ({ openPhone, capture, server }) => {
  await publishTemplate(server);
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('InspectionRun', { turbineId: (await findTurbine(server, 'T-04')).id });
  await phone.tap('Start Gearbox check');
  await phone.fill('Reading', '2,4');
  await answerItem(phone, PRESSURE_ITEM.text, 'Pass');
  await answerItem(phone, HOSES_ITEM.text, 'Fail');
  await phone.tap('Finish');
  await capture(phone, 'refused');

  await phone.fill('What did you find?', 'Weeping at the cooler return fitting');
  await phone.tap('Finish');
  await capture(phone, 'summary');
  await phone.setOnline(false);
  await phone.tap('Submit inspection');
  await expect(phone.getByText('Failed items')).toBeVisible();
  await expect(phone.page.getByText('Inspection submitted')).toBeHidden();
  await capture(phone, 'submitted-offline', { fullHeight: true });
});

test('long content and a handover', async ({ openPhone, capture, server }) => {
  const longText =
    'Insulation resistance between each generator stator phase and earth, measured at 1,000 V after one minute';
  const reading = { unit: 'MΩ at 40 °C', minimum: 100000.5, maximum: 9999999.5 };
  await publishTemplate(server, [
    {
      title: 'Generator, slip rings and the high-voltage cable loop',
      items: [{ key: 'insulation', text: longText, required: false, reading }],
    },
  ]);
  const [task] = await server.query<{ id: string; version: number }>(
    "SELECT id, version FROM tasks WHERE title = '6-month service' AND status = 'in_progress'",
  );
  await server.getClient(ACCOUNTS.supervisor).call('assignTask', {
    id: task?.id ?? '',
    taskAssignment: {
      version: task?.version ?? 0,
      assignee_id: server.getUser(ACCOUNTS.secondTechnician).id,
    },
  });
  const phone = await openPhone(ACCOUNTS.secondTechnician);
  await phone.navigate('InspectionRun', { taskId: task?.id });
  await expect(phone.getByText('Handed over by Callum Murray')).toBeVisible();
  await capture(phone, 'handover');

  await phone.tap('Back');
  await phone.navigate('InspectionRun', { turbineId: (await findTurbine(server, 'T-04')).id });
  await phone.tap('Start Gearbox check');
  await phone.fill('Reading', '12');
  await capture(phone, 'long-content');
});
