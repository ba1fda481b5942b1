import { screen } from '@testing-library/react-native';

import type { AccessCode } from '../../api/generated';
import { peopleScreens } from '../../navigation/groups/people';
import { createTestAccount } from '../../testing/createTestAccount';
import { createTestUser, TEST_SITE_ID } from '../../testing/factories';
import { renderRoute } from '../../testing/renderRoute';
import { enterText, pressControl } from '../../testing/userActions';

const INVITATION: AccessCode = {
  user_id: 'invited-user',
  purpose: 'invitation',
  code: 'ABCD-EFGH-IJKL-MNOP',
  expires_at: '2027-01-19T08:00:00Z',
  mail_enabled: false,
};

async function renderFilledInvitation() {
  const app = await renderRoute(
    peopleScreens,
    { name: 'AccountEditor', params: {} },
    { user: createTestUser({ role: 'supervisor' }) },
  );
  app.server.respond('POST /users', INVITATION);
  await enterText('Full name', ' Ana Reyes ');
  await enterText('Email', 'ana@example.com');
  return app;
}

test('invites a technician to the supervisor’s only site by default', async () => {
  const { server } = await renderFilledInvitation();

  await pressControl('Create invitation');

  await screen.findByText('ABCD-EFGH IJKL-MNOP');
  expect(server.listRequests('POST /users')[0]?.body).toMatchObject({
    display_name: 'Ana Reyes',
    email: 'ana@example.com',
    role: 'technician',
    site_ids: [TEST_SITE_ID],
  });
});

test('shares the code with the server address when the server sends no mail', async () => {
  const { services } = await renderFilledInvitation();
  const shareText = jest.spyOn(services.sharing, 'shareText');
  await pressControl('Create invitation');
  await screen.findByText('Pass this code on now');

  await pressControl('Share code');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringMatching(/ABCD-EFGH-IJKL-MNOP[^]*Server address: https:/),
  );
});

test('shows an email that is in use at its field, and keeps the input', async () => {
  const { server } = await renderFilledInvitation();
  server.refuse('POST /users', { status: 422, errors: [{ field: 'email', code: 'duplicate' }] });

  await pressControl('Create invitation');

  expect(await screen.findByText('Someone already has an account with this email.')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

test('offers a new code when an earlier attempt created the account', async () => {
  const { server } = await renderFilledInvitation();
  server.refuse('POST /users', { status: 409, code: 'duplicate_id' });
  server.respond('GET /users/*', createTestAccount({}, { invitation_pending: true }));
  server.respond('GET /users/*/events', { items: [], next_cursor: null });

  await pressControl('Create invitation');

  expect(await screen.findByRole('button', { name: /^Invite again/ })).toBeVisible();
});

test('asks before discarding input that failed to save', async () => {
  const { server } = await renderFilledInvitation();
  server.refuse('POST /users', { status: 500 });
  await pressControl('Create invitation');
  await screen.findByText(/The server has a problem/);

  await pressControl('Close');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
