import { ACCOUNTS } from './support/accounts';
import { expect, test } from './support/fixtures';
import { chooseSpreadsheet } from './support/imports';

const WINDOWS_REGISTER = Buffer.from(
  [
    'Anlagenliste 2027;;;',
    ';;;',
    'Windpark;Kürzel;Typ;Seriennummer',
    'Südhang;Süd-07;E-82;782301',
    'Südhang;Süd-08;E-82;1,23457E+14',
    'Nordhang;Nord-01;E-70;701144',
  ].join('\r\n'),
  'latin1',
);

test('a register saved by Excel on Windows reaches a technician once, despite a double tap', async ({
  openPhone,
}) => {
  const supervisor = await openPhone(ACCOUNTS.supervisor);
  await supervisor.navigate('Import', { kind: 'turbines' });

  await chooseSpreadsheet(supervisor, WINDOWS_REGISTER);
  await supervisor.tap(/^Tag/);
  await supervisor.tap(/^Kürzel/);
  await supervisor.tap(/^Wind farm to import/);
  await supervisor.tap('Südhang');
  await expect(supervisor.getControl('Wind farm to import: Südhang')).toBeVisible();
  await supervisor.tap('Preview changes');
  await expect(supervisor.getByText('Row 5')).toBeVisible();
  await expect(supervisor.getByText(/shortened the serial number/)).toBeVisible();
  await supervisor.getControl('Import 1 turbine').dblclick();

  await expect(supervisor.getByText('1 added')).toBeVisible();
  const technician = await openPhone(ACCOUNTS.technician);
  await technician.navigate('Turbines');
  await technician.fill(/^Search/, 'd-0');
  await expect(technician.getControl(/(Süd|Nord)-0/)).toHaveText([/Süd-07/]);
});

test('an imported code list appears in the catalogue', async ({ openPhone }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.navigate('ErrorCodes');
  await phone.tap('Import codes');

  await chooseSpreadsheet(phone, 'Alarm Code,Description\n9:1,"Stopped, due to icing"\n');
  await phone.tap('Preview changes');
  await phone.tap('Import 1 code');
  await phone.tap('Done');

  await phone.fill('Search codes', '9-1');
  await expect(phone.getByText('Stopped, due to icing')).toBeVisible();
});

test('imported checklist items are published as a template', async ({ openPhone }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.navigate('TemplateEditor');
  await phone.fill(/name/i, 'Gearbox check');
  await phone.tap('More actions');
  await phone.tap(/^Import items/);

  await chooseSpreadsheet(phone, 'Section;Check;Unit;Min;Max\nGearbox;Oil pressure;bar;1,8;3,5\n');
  await phone.tap('Preview changes');
  await phone.tap('Import 1 item');
  await phone.tap('Review and publish');
  await expect(phone.getByText(/1\.8 to 3\.5/)).toBeVisible();
  await phone.tap('Publish');
  await phone.tap('Publish now');

  await expect(phone.page.getByText('Version 1 published')).toBeVisible();
});
