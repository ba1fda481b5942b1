import { randomUUID } from 'node:crypto';

import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('sites and crews', async ({ openPhone, server, capture }) => {
  const client = server.getClient(ACCOUNTS.bothSitesSupervisor);
  const newSite = await client.call('createSite', {
    site: {
      id: randomUUID(),
      name: 'Parque Eólico Vientos del Bicentenario, etapas II y III',
      timezone: 'America/Argentina/Buenos_Aires',
    },
  });
  const { crew_id: crewId = '' } = server.getUser(ACCOUNTS.technician);
  const phone = await openPhone(ACCOUNTS.bothSitesSupervisor);

  await phone.navigate('Sites');
  await expect(phone.getByText('18 turbines')).toBeVisible();
  await capture(phone, 'list');
  await phone.tap(/^Harrow Fell/);
  await capture(phone, 'site');
  await phone.navigate('CrewDetail', { crewId });
  await capture(phone, 'crew');
  await phone.navigate('CrewDetail', { crewId: randomUUID() });
  await capture(phone, 'not-found');

  await phone.navigate('SiteDetail', { siteId: newSite.id });
  await capture(phone, 'new-site');
  await phone.tap('Add crew');
  await phone.fill('Crew name', 'Blade repair');
  await capture(phone, 'new-crew');
  await phone.tap('Save crew');
  await phone.tap(/^Blade repair/);
  await capture(phone, 'empty-crew');

  await phone.setOnline(false);
  await phone.navigate('SiteEditor', { siteId: newSite.id });
  await capture(phone, 'editor-offline');
  await phone.tap(/^Timezone/);
  await capture(phone, 'timezones');
});
