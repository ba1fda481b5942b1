import { randomUUID } from 'node:crypto';

import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createNotice } from '../support/notices';

const HOLD_TEXT = 'Lightning within 30 km. Leave the towers and wait in the vans.';

test('a hold and an update on Today', async ({ openPhone, capture, server }) => {
  const hold = await createNotice(server, 'weather_hold', HOLD_TEXT);
  await createNotice(
    server,
    'update',
    'The 500-tonne crane arrives at 14:00 for the gearbox exchange on T-11. The main track is closed from the substation to T-09 until it is rigged, so use the south gate and sign the register there. Nobody enters the lifting zone without the lift supervisor’s permission.',
  );
  const phone = await openPhone(ACCOUNTS.technician);
  await expect(phone.getControl('Acknowledge and pause')).toBeVisible();
  await capture(phone, 'today-hold');

  await phone.tap('Got it');
  await phone.setOnline(false);
  await phone.tap('Acknowledge and pause');
  await capture(phone, 'today-acknowledged-offline');
  await phone.tap('Open next task');
  await expect(phone.getByText('Weather hold in force')).toBeVisible();
  await capture(phone, 'task-hold');
  await phone.tap('Back');
  await phone.setOnline(true);

  const supervisor = await openPhone(ACCOUNTS.supervisor);
  await expect(supervisor.getByText(/^1 of \d acknowledged/)).toBeVisible();
  await capture(supervisor, 'dispatch-hold');
  await supervisor.navigate('NoticeDetail', { noticeId: hold.id });
  await capture(supervisor, 'acknowledgements');
  await supervisor.tap('Give the all-clear');
  await capture(supervisor, 'all-clear-confirmation');
  await supervisor.tap('Give the all-clear');

  await expect(phone.getControl('Resume T-07')).toBeVisible();
  await capture(supervisor, 'lifted');
  await phone.restart();
  await expect(phone.getControl('Resume T-07')).toBeVisible();
  await capture(phone, 'today-all-clear');
});

test('the list and the editor', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.bothSitesSupervisor);
  await phone.navigate('Notices');
  await expect(phone.getByText('Earlier')).toBeVisible();
  await capture(phone, 'list');

  await phone.tap('Add');
  await phone.tap('Site update');
  await phone.tap('Post update');
  await capture(phone, 'editor-errors');
  await phone.tap('Close');

  await phone.setOnline(false);
  await phone.tap('Add');
  await phone.tap('Weather hold');
  await phone.tap(/^Site(:|$)/);
  await phone.tap('Harrow Fell');
  await phone.tap('Wind');
  await capture(phone, 'editor-offline');
  await phone.tap('Start weather hold');
  await expect(phone.getByText('Not sent yet. Nobody has been told.')).toBeVisible();
  await capture(phone, 'unsent');
});

test('empty and not found', async ({ openPhone, capture, server }) => {
  await server.query('TRUNCATE notices CASCADE');
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('Notices');
  await expect(phone.getByText('No notices')).toBeVisible();
  await capture(phone, 'empty');
  await phone.navigate('NoticeDetail', { noticeId: randomUUID() });
  await expect(phone.getByText(/not found/)).toBeVisible();
  await capture(phone, 'not-found');
});
