import { randomUUID } from 'node:crypto';

import { ACCOUNTS } from '../support/accounts';
import { askQuestion } from '../support/assistant';
import { test } from '../support/fixtures';
import { chooseTurbine } from '../support/reports';
import { findTurbine } from '../support/tasks';

test('conversation', async ({ openPhone, server, capture }) => {
  const phone = await openPhone(ACCOUNTS.technician);
  const releaseMessages = await phone.delayRequests('/assistant/messages');
  await phone.tap('Assistant');
  await capture(phone, 'loading');
  await releaseMessages();
  await phone.getByText('Ask about your turbines').waitFor();
  await capture(phone, 'empty');
  await phone.setOnline(false);
  await capture(phone, 'offline');
  await phone.setOnline(true);

  await chooseTurbine(phone, 'T-07');
  const releaseAnswer = await phone.delayRequests('/assistant/ask');
  await phone.tap('What keeps failing here?');
  await capture(phone, 'waiting');
  await releaseAnswer();
  await phone.getByText(/: 5 reports/).waitFor();
  await capture(phone, 'answer');
  await askQuestion(phone, 'What fixed it?');
  await phone.getControl(/more record/).waitFor();
  await capture(phone, 'long-answer');

  const restoreAnswers = await phone.failRequests('/assistant/ask', 503, 'assistant_unavailable');
  await askQuestion(phone, 'When was the oil filter last changed?');
  await phone.getControl('Try again').waitFor();
  await capture(phone, 'retry');
  await restoreAnswers();
  await server.query(`
    INSERT INTO assistant_reservations
    SELECT gen_random_uuid(), id, now() + interval '20 minutes' FROM users, generate_series(1, 30)`);
  await phone.tap('Try again');
  await phone.getByText(/You can ask again at/).waitFor();
  await capture(phone, 'limit');
});

test('opened from a turbine with a long tag', async ({ openPhone, server, capture }) => {
  const turbine = await findTurbine(server, 'T-07');
  await server
    .getClient(ACCOUNTS.supervisor)
    .call('updateTurbine', { id: turbine.id, turbineUpdate: { tag: 'Penmanshiel 07' } });
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.failRequests('/assistant/messages');
  await phone.navigate('Assistant', { turbineId: turbine.id, question: 'What fixed E-311?' });
  await phone.getControl('Turbine: Penmanshiel 07').waitFor();
  await phone.getByText('Messages didn’t load').waitFor();
  await capture(phone, 'error');
});

test('past fixes', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.tap(/Pitch battery fault, blade B/);
  await phone.getControl('4 more fixes').waitFor();
  await capture(phone, 'past-fixes');
  await phone.tap('4 more fixes');
  await capture(phone, 'past-fixes-expanded');
});

test('error code catalogue', async ({ openPhone, server, capture }) => {
  const { site_id } = await findTurbine(server, 'T-01');
  await server.getClient(ACCOUNTS.supervisor).call('createTurbine', {
    turbineCreate: { id: randomUUID(), site_id, tag: 'T-19', model: 'N117' },
  });
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.navigate('ErrorCodes');
  await phone.tap('N117');
  await capture(phone, 'codes-empty');
  await phone.tap('MM92');
  await capture(phone, 'codes');
  await phone.fill('Search codes', 'icing');
  await capture(phone, 'codes-no-matches');
  await phone.fill('Search codes', 'pitch');
  await phone.tap(/^E-104,/);
  await phone.fill('Code', 'E-311');
  await phone.tap('Save code');
  await phone.getByText(/already/i).waitFor();
  await capture(phone, 'code-editor-duplicate');
});
