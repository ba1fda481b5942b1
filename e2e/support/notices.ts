import { randomUUID } from 'node:crypto';

import type { Notice, NoticeKind } from '../../src/api/generated';
import { ACCOUNTS } from './accounts';
import { findTurbine } from './tasks';
import type { TestServer } from './TestServer';

/** Posts a notice to Harrow Fell as `ACCOUNTS.supervisor`. */
export async function createNotice(
  server: TestServer,
  kind: NoticeKind,
  text: string,
): Promise<Notice> {
  const { site_id } = await findTurbine(server, 'T-04');
  return server
    .getClient(ACCOUNTS.supervisor)
    .call('createNotice', { noticeCreate: { id: randomUUID(), site_id, kind, text } });
}
