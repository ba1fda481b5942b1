import { screen } from '@testing-library/react-native';

import type { Account } from '../../api/generated';
import { peopleScreens } from '../../navigation/groups/people';
import { createTestAccount } from '../../testing/createTestAccount';
import { createTestUser, TEST_USER_ID } from '../../testing/factories';
import { FakeApiServer } from '../../testing/FakeApiServer';
import { renderRoute } from '../../testing/renderRoute';
import { pressControl } from '../../testing/userActions';

const SUPERVISOR = createTestUser({ role: 'supervisor' });

function renderPeople(server: FakeApiServer) {
  return renderRoute(peopleScreens, { name: 'People' }, { user: SUPERVISOR, server });
}

async function renderAccount(account: Account) {
  const server = new FakeApiServer();
  server.respond('GET /users/*', account);
  server.respond('GET /users/*/events', { items: [], next_cursor: null });
  await renderRoute(
    peopleScreens,
    { name: 'AccountDetail', params: { userId: account.user.id } },
    { user: SUPERVISOR, server },
  );
  await screen.findByText('Nobody has changed this account yet.');
  return server;
}

test('lists the accounts of every page', async () => {
  const server = new FakeApiServer();
  server.respond('GET /users', ({ params }) => {
    const pageNumber = Number(params.cursor ?? 1);
    return {
      items: [createTestAccount({ display_name: `Person ${pageNumber}` })],
      next_cursor: pageNumber < 3 ? String(pageNumber + 1) : null,
    };
  });

  await renderPeople(server);

  expect(await screen.findByText('Person 3')).toBeVisible();
  expect(screen.getByText('3 accounts')).toBeVisible();
});

test('loads the list again after a failure', async () => {
  const server = new FakeApiServer();
  server.refuse('GET /users', { status: 500 });
  await renderPeople(server);
  await screen.findByRole('button', { name: 'Try again' });
  server.respond('GET /users', { items: [createTestAccount()], next_cursor: null });

  await pressControl('Try again');

  expect(await screen.findByText('Ana Reyes')).toBeVisible();
});

test('deactivates an account only after confirmation', async () => {
  const account = createTestAccount();
  const server = await renderAccount(account);
  server.respond('PUT /users/*', account);

  await pressControl(/^Deactivate account/);
  expect(server.listRequests('PUT /users/*')).toEqual([]);
  await pressControl('Deactivate');

  await screen.findByText('Ana Reyes deactivated');
  expect(server.listRequests('PUT /users/*')).toMatchObject([
    { body: { ...account.user, active: false } },
  ]);
});

test('explains why the second of two resets is refused', async () => {
  const server = await renderAccount(createTestAccount());
  server.refuse('POST /users/*/access-code', {
    status: 422,
    errors: [{ field: 'id', code: 'sign_in_required' }],
  });

  await pressControl(/^Reset password/);
  await pressControl('Create reset code');

  expect(await screen.findByText(/have not signed in since/)).toBeVisible();
});

test('offers no change to an account that also has another site', async () => {
  await renderAccount(createTestAccount({}, { administrable: false }));

  expect(screen.getByText(/also works at a site/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Edit|Reset|Deactivate)/ })).toBeNull();
});

test('refers supervisors to Profile for their own credentials', async () => {
  await renderAccount(createTestAccount({ id: TEST_USER_ID }));

  expect(screen.getByText('Open Profile')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Reset/ })).toBeNull();
});
