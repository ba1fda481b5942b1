import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { getDatabaseUrl } from '../scripts/postgres';
import { pickFiles } from './support/attachments';
import { buildGoPackage } from './support/buildGoPackage';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { enterServerAddress, enterTotpCode, readTotpSecret } from './support/signIn';

const ACCESS_CODE_PATTERN = /([A-Z2-7]{4}[-\s]){3}[A-Z2-7]{4}/;

const CREATE_SITE_ARGUMENTS = [
  'create-site',
  '-name=Kestrel Moor',
  '-timezone=Europe/London',
  '-supervisor-name=Ana Reyes',
  '-supervisor-email=ana@example.com',
];

const TURBINE_REGISTER = {
  name: 'turbines.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Tag,Model\nKM-01,V90\nKM-02,V90\n'),
};

async function acceptInvitation(phone: Phone, textWithCode: string): Promise<void> {
  const [code = ''] = ACCESS_CODE_PATTERN.exec(textWithCode) ?? [];
  await enterServerAddress(phone);
  await phone.tap('I have an invitation code');
  await phone.fill('Invitation code', code);
  await phone.fill('New password', randomBytes(12).toString('base64'));
  await phone.tap('Set password');
  await enterTotpCode(phone, await readTotpSecret(phone));
}

async function importTurbines(supervisor: Phone): Promise<void> {
  await supervisor.tap('Import turbines');
  await pickFiles(supervisor, 'Choose file', [TURBINE_REGISTER]);
  await supervisor.tap('Preview changes');
  await supervisor.tap('Import 2 turbines');
  await supervisor.tap('Done');
}

/** Returns the invitation code. */
async function inviteTechnician(supervisor: Phone): Promise<string> {
  await supervisor.tap('Invite person');
  await supervisor.fill('Full name', 'Ben Osei');
  await supervisor.fill('Email', 'ben@example.com');
  await supervisor.tap('Create invitation');
  const code = await supervisor.getByText(ACCESS_CODE_PATTERN).innerText();
  await supervisor.tap('Done');
  return code;
}

async function createCrew(supervisor: Phone): Promise<void> {
  await supervisor.tap('Add crew');
  await supervisor.fill('Crew name', 'Day shift');
  await supervisor.tap('Save crew');
  await supervisor.tap(/^Day shift/);
  await supervisor.tap('Add member');
  await supervisor.tap('Ben Osei');
  await expect(supervisor.getControl('Remove Ben Osei')).toBeVisible();
}

async function dispatchTask(supervisor: Phone): Promise<void> {
  await supervisor.navigate('TaskEditor');
  await supervisor.fill('Title', 'Replace anemometer');
  await supervisor.tap(/^Turbine/);
  await supervisor.tap(/^KM-02/);
  await supervisor.tap(/^Assign to/);
  await supervisor.tap('Day shift');
  await supervisor.tap('Dispatch task');
}

async function completeTask(technician: Phone): Promise<void> {
  await technician.tap(/^KM-02 Replace anemometer/);
  await technician.tap('Accept');
  await technician.tap('Start');
  await technician.tap('Write report');
  await technician.fill('Error codes', 'E-220');
  await technician.fill('Solution applied', 'Fitted a new anemometer.');
  await technician.tap('Submit report');
  await technician.tap('Complete');
}

test('the production binary goes from an empty database to a completed task', async ({
  createDatabase,
  startServer,
  openPhone,
}, testInfo) => {
  test.slow();
  const binaryPath = await buildGoPackage('./cmd/uptower');
  const databaseName = await createDatabase('empty');
  const env = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    SECRET_KEY: randomBytes(32).toString('base64'),
    MEDIA_STORE: testInfo.outputPath('media'),
    BEHIND_TLS_PROXY: 'true',
    TRUSTED_PROXIES: '127.0.0.1',
  };
  execFileSync(binaryPath, ['migrate'], { env });
  const createSiteOutput = execFileSync(binaryPath, CREATE_SITE_ARGUMENTS, {
    env,
    encoding: 'utf8',
  });
  const server = await startServer({ binaryPath, args: ['serve'], databaseName, env });

  const supervisor = await openPhone(undefined, { server });
  await acceptInvitation(supervisor, createSiteOutput);
  await supervisor.tap('More');
  await supervisor.tap(/^Sites/);
  await supervisor.tap(/^Kestrel Moor/);
  await importTurbines(supervisor);
  const technician = await openPhone(undefined, { server });
  await acceptInvitation(technician, await inviteTechnician(supervisor));
  await createCrew(supervisor);
  await dispatchTask(supervisor);
  await completeTask(technician);

  await expect
    .poll(() =>
      server.query(`
        SELECT tasks.status, tag, display_name
        FROM tasks JOIN turbines ON turbines.id = turbine_id JOIN users ON users.id = assignee_id`),
    )
    .toEqual([{ status: 'completed', tag: 'KM-02', display_name: 'Ben Osei' }]);
});
