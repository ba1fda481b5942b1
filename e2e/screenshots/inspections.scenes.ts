import { randomUUID } from 'node:crypto';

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
  await phone.tap('Next unanswered');
  await capture(phone, 'next-unanswered');
  await phone.tap('Sections');
  await capture(phone, 'sections');
  await phone.tap(/^Gearbox/);
  await capture(phone, 'run');

  await phone.navigate('InspectionDetail', { inspectionId: randomUUID() });
  await expect(phone.getByText('Inspection not found')).toBeVisible();
  await capture(phone, 'not-found');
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
  await capture(phone, 'submitted-offline', { fullHeight: true });
});
