import { screen } from '@testing-library/react-native';

import { siteScreens } from '../../navigation/groups/sites';
import { turbineScreens } from '../../navigation/groups/turbines';
import { createTestAccount } from '../../testing/createTestAccount';
import {
  createTestCrew,
  createTestSite,
  createTestTurbine,
  createTestUser,
  TEST_SITE_ID,
} from '../../testing/factories';
import { renderRoute } from '../../testing/renderRoute';
import { enterText, pressControl } from '../../testing/userActions';
import { listTimezoneOptions } from './timezoneOptions';

const SUPERVISOR = createTestUser({ role: 'supervisor' });
const CREW = createTestCrew();
const MEMBER = createTestAccount({ crew_id: CREW.id });

function renderCrew() {
  return renderRoute(
    siteScreens,
    { name: 'CrewDetail', params: { crewId: CREW.id } },
    { user: SUPERVISOR, referenceData: { crews: [CREW], people: [MEMBER.user] } },
  );
}

test('saves a timezone that was found by its country', async () => {
  const { server } = await renderRoute(
    siteScreens,
    { name: 'SiteEditor', params: { siteId: TEST_SITE_ID } },
    { user: SUPERVISOR },
  );
  server.respond('PUT /sites/*', request => request.body);

  await pressControl(/^Timezone/);
  await enterText('Search', 'denmark');
  await pressControl('Denmark · Copenhagen', 'radio');
  await screen.findByRole('button', { name: /^Timezone: Denmark/ });
  await pressControl('Save site');

  await screen.findByText(/ saved$/);
  expect(server.listRequests('PUT /sites/*')).toMatchObject([
    { body: { timezone: 'Europe/Copenhagen' } },
  ]);
});

test.each(['Europe/London', 'Asia/Calcutta', 'UTC'])(
  'lists the current timezone %s once, first',
  timezone => {
    const timezones = listTimezoneOptions(timezone).map(option => option.value);

    expect(timezones.lastIndexOf(timezone)).toBe(0);
  },
);

test('removes a member without undoing a newer change to their account', async () => {
  const { server } = await renderCrew();
  const promotedUser = { ...MEMBER.user, role: 'supervisor' };
  server.respond('* /users/*', { ...MEMBER, user: promotedUser });

  await pressControl('Remove Ana Reyes');
  await pressControl('Remove');

  await screen.findByText('Ana Reyes removed');
  expect(server.listRequests('PUT /users/*')[0]?.body).toEqual({
    ...promotedUser,
    crew_id: undefined,
  });
});

test('says what keeps a crew from being deleted', async () => {
  const { server } = await renderCrew();
  server.refuse('DELETE /crews/*', { status: 422, errors: [{ field: 'id', code: 'has_members' }] });

  await pressControl('Delete crew');
  await pressControl('Delete');

  expect(await screen.findByText('Remove this crew’s members first.')).toBeOnTheScreen();
});

test('a site’s Turbines row lists only that site’s turbines', async () => {
  const otherSite = createTestSite({ id: 'other-site', name: 'Coyote Bluff' });
  const otherTurbine = createTestTurbine({ id: 'other', site_id: otherSite.id, tag: 'T-99' });
  await renderRoute(
    <>
      {siteScreens}
      {turbineScreens}
    </>,
    { name: 'SiteDetail', params: { siteId: TEST_SITE_ID } },
    {
      user: { ...SUPERVISOR, site_ids: [TEST_SITE_ID, otherSite.id] },
      referenceData: { sites: [createTestSite(), otherSite] },
      records: { turbine: [createTestTurbine(), otherTurbine] },
    },
  );

  await pressControl(/^Turbines/);

  expect(screen.getByText(/^T-\d+$/)).toHaveTextContent('T-07');
});
