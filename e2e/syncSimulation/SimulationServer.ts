import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import type { DevAccount } from '../../dev/accounts';
import { getDatabaseUrl } from '../../scripts/postgres';
import type { Session } from '../../src/api/generated';
import { ACCOUNTS } from '../support/accounts';
import { ApiClient, signIn } from '../support/ApiClient';
import type { TestServer } from '../support/TestServer';

export const CHECKLIST_ITEM_KEYS = ['oil_level', 'brake_pads'];

/** The columns that receive an edit's marker, each with the column that names its record. */
const MARKER_COLUMNS = [
  ['tasks', 'title', 'id'],
  ['task_events', 'note', 'task_id'],
  ['task_comments', 'text', 'task_id'],
  ['reports', 'solution', 'id'],
  ['inspection_results', 'note', 'inspection_id'],
  ['day_log_entries', 'note', 'id'],
  ['notices', 'text', 'id'],
];

/** Later edits overwrite earlier ones, so triggers log each marker as it is committed. */
const CREATE_AUDIT_SQL = `
  CREATE TABLE applied_edits (sequence_number serial, marker text, record_id uuid);
  CREATE FUNCTION log_applied_edit() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO applied_edits (marker, record_id)
    SELECT to_jsonb(NEW) ->> TG_ARGV[0], (to_jsonb(NEW) ->> TG_ARGV[1])::uuid
    WHERE to_jsonb(NEW) ->> TG_ARGV[0] IS DISTINCT FROM to_jsonb(OLD) ->> TG_ARGV[0];
    RETURN NULL;
  END $$;
  ${MARKER_COLUMNS.map(
    ([table, markerColumn, recordColumn]) => `
      CREATE TRIGGER log_applied_edit AFTER INSERT OR UPDATE ON ${table}
      FOR EACH ROW EXECUTE FUNCTION log_applied_edit('${markerColumn}', '${recordColumn}');`,
  ).join('')}`;

export interface AppliedEdit {
  marker: string;
  record_id: string;
}

/** The real server and its database, as a schedule arranges and observes them. */
export class SimulationServer {
  readonly templateVersionId = randomUUID();
  /** A supervisor who writes straight to the API, concurrently with the phones. */
  readonly dispatcher: ApiClient;
  private readonly database: Client;
  /** Sign-in is slow by design, so a phone reuses its session until a schedule ends it. */
  private readonly sessions = new Map<string, Session>();

  constructor(readonly server: TestServer) {
    this.dispatcher = server.getClient(ACCOUNTS.bothSitesSupervisor);
    this.database = new Client(getDatabaseUrl(server.databaseName));
  }

  async open(): Promise<void> {
    await this.database.connect();
    await this.database.query(CREATE_AUDIT_SQL);
    const items = CHECKLIST_ITEM_KEYS.map(key => ({ key, text: key, required: false }));
    await this.dispatcher.call('createTemplate', {
      templateCreate: {
        id: this.templateVersionId,
        name: 'Simulated checklist',
        published: true,
        sections: [{ title: 'Nacelle', items }],
      },
    });
  }

  close(): Promise<void> {
    return this.database.end();
  }

  /** Creates a site with one turbine, and makes it the only site of every account. */
  async createIsolatedSite(): Promise<{ siteId: string; turbineId: string }> {
    const [siteId, turbineId] = [randomUUID(), randomUUID()];
    await this.database.query('DELETE FROM user_sites; DELETE FROM applied_edits');
    await this.database.query("INSERT INTO sites VALUES ($1, 'Simulated site', 'UTC')", [siteId]);
    await this.database.query('INSERT INTO user_sites SELECT id, $1 FROM users', [siteId]);
    await this.dispatcher.call('createTurbine', {
      turbineCreate: { id: turbineId, site_id: siteId, tag: 'T-01' },
    });
    return { siteId, turbineId };
  }

  async setSiteAccess(account: DevAccount, siteId: string, hasAccess: boolean): Promise<void> {
    await this.database.query(
      hasAccess
        ? 'INSERT INTO user_sites VALUES ($1, $2) ON CONFLICT DO NOTHING'
        : 'DELETE FROM user_sites WHERE user_id = $1 AND site_id = $2',
      [this.server.getUser(account).id, siteId],
    );
  }

  async getSession(phoneName: string, account: DevAccount): Promise<Session> {
    const key = `${phoneName}/${account.email}`;
    const client = new ApiClient(this.server.url, this.sessions.get(key)?.token);
    const session = await client.call('refreshSession').catch(() => this.signIn(account));
    this.sessions.set(key, session);
    return session;
  }

  async revokeSession(token: string): Promise<void> {
    await new ApiClient(this.server.url, token).send('logOut');
  }

  async listAppliedEdits(): Promise<AppliedEdit[]> {
    const sql = 'SELECT marker, record_id FROM applied_edits ORDER BY sequence_number';
    return (await this.database.query<AppliedEdit>(sql)).rows;
  }

  private async signIn(account: DevAccount): Promise<Session> {
    // Simulated hours pass within one TOTP time step and one rate limit window.
    await this.database.query(
      'UPDATE users SET totp_last_step = 0; DELETE FROM address_request_counts',
    );
    return signIn(this.server.url, account);
  }
}
