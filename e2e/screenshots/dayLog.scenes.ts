import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('technician’s day log', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.page.getByRole('tab', { name: 'Day log' }).click();
  await expect(phone.getByText('Entries')).toBeVisible();
  await capture(phone, 'today');

  await phone.tap('Choose a date');
  await phone.fill('Date picker', '2019-06-03');
  await phone.page.keyboard.press('Enter');
  await expect(phone.getByText('Nothing logged')).toBeVisible();
  await capture(phone, 'empty');
  await phone.failRequests('/day-logs');
  await phone.tap('Sunday 2 June');
  await expect(phone.getControl('Try again')).toBeVisible();
  await capture(phone, 'error');
  await phone.setOnline(false);
  await capture(phone, 'offline');

  await phone.restart();
  await phone.page.getByRole('tab', { name: 'Day log' }).click();
  await phone.tap('Add entry');
  await phone.tap('Weather hold');
  await phone.fill('Note', 'Gusts over 15 m/s at hub height. Waited in the van at the substation.');
  await phone.tap('30 min');
  await capture(phone, 'editor', { fullHeight: true });
  await phone.tap('Save entry');
  await expect(phone.getByText('To sync')).toBeVisible();
  await expect(phone.page.getByRole('status')).toBeHidden();
  await capture(phone, 'pending', { fullHeight: true });
});

test('supervisor’s day logs', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.navigate('DayLog');
  await expect(phone.getControl(/Callum Murray.*\d entr/)).toBeVisible();
  await capture(phone, 'people');
  await phone.tap(/Callum Murray/);
  await capture(phone, 'person');
  await phone
    .getControl(/Work · T-/)
    .first()
    .click();
  await capture(phone, 'entry');
});
