import { randomUUID } from 'node:crypto';

import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { chooseSpreadsheet } from '../support/imports';

const REGISTER = `Wind Farm,Title,Identity,Manufacturer,Model,Hub Height (m)
Harrow Fell North,T-01,SEN 93420,Senvion,MM100,78.5
Harrow Fell North,T-02,,Senvion,MM92,78.5
Harrow Fell North,T-19,SEN 93438,Senvion,MM92,78.5
Harrow Fell North,T-20,SEN 93439,Senvion,MM92,68.5
Harrow Fell North,T-21,1.23457E+14,Senvion,MM92,68.5
Harrow Fell North,Harrow Fell northern extension 01,SEN 93441,Senvion,MM82 Evolution 2050 kW,68.5
Penmanshiel,P-01,SEN 94001,Senvion,MM82,59
`;

test('turbine import', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.navigate('Import', { kind: 'turbines' });
  await capture(phone, 'start');

  await chooseSpreadsheet(phone, 'Tag,Model\n');
  await expect(phone.getByText('This file can’t be read')).toBeVisible();
  await capture(phone, 'unreadable-file');
  const resumeRequests = await phone.delayRequests('/turbines/import');
  await chooseSpreadsheet(phone, REGISTER, {
    name: 'Asset register 2027, all northern sites (final).csv',
    controlName: 'Choose another file',
  });
  await capture(phone, 'reading');
  await resumeRequests();
  await phone.tap('Preview changes');
  await capture(phone, 'columns', { fullHeight: true });
  await phone.tap(/^Serial number/);
  await capture(phone, 'column-choice');
  await phone.tap('Dismiss');

  await phone.tap(/^Wind farm to import/);
  await phone.tap('Harrow Fell North');
  await expect(phone.getControl('Wind farm to import: Harrow Fell North')).toBeVisible();
  await phone.tap('Preview changes');
  await capture(phone, 'preview');
  await phone.tap('Import 4 turbines');
  await expect(phone.getByText('Import finished')).toBeVisible();
  await capture(phone, 'finished');
});

test('other imports and failures', async ({ openPhone, server, capture }) => {
  const version = await server.getClient(ACCOUNTS.supervisor).call('createTemplate', {
    templateCreate: { id: randomUUID(), name: 'Annual service', sections: [], published: false },
  });
  const phone = await openPhone(ACCOUNTS.bothSitesSupervisor);
  await phone.navigate('Import', { kind: 'checklistItems', templateVersionId: version.id });
  await expect(phone.getByText('Annual service')).toBeVisible();
  await capture(phone, 'checklist-start');

  await phone.navigate('Import', { kind: 'errorCodes', model: 'MM92' });
  const restoreRequests = await phone.failRequests('/error-codes/import');
  await chooseSpreadsheet(phone, 'Code,Description\nE 104,Pitch battery\n', { name: 'codes.csv' });
  await expect(phone.getControl('Try again')).toBeVisible();
  await capture(phone, 'server-error');
  await restoreRequests();
  await phone.tap('Try again');
  await phone.tap('Preview changes');
  await capture(phone, 'nothing-to-import');

  await phone.setOnline(false);
  await phone.navigate('Import', { kind: 'turbines' });
  await phone.tap('Choose file');
  await capture(phone, 'offline-without-site');
});
