import { createHash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

import { ACCOUNTS } from './support/accounts';
import { pickFiles, takePhoto } from './support/attachments';
import { expect, test } from './support/fixtures';
import { answerItem, HOSES_ITEM, publishTemplate } from './support/inspections';
import type { Phone } from './support/Phone';
import { chooseTurbine, createReport } from './support/reports';
import { createTask, transitionTask } from './support/tasks';
import type { TestServer } from './support/TestServer';

const DOCUMENT = {
  name: 'Süd-07 trace.bin',
  mimeType: 'application/octet-stream',
  buffer: randomBytes(1_500_000),
};

const calculateChecksum = (content: Uint8Array) =>
  createHash('sha256').update(content).digest('hex');
const getPhoto = (phone: Phone) => phone.page.getByLabel('Attached photo').locator('img');
const getVideo = (phone: Phone) => phone.page.locator('video[src]');

/** The checksum of the file that an image or video element shows. */
async function readShownChecksum(element: Locator): Promise<string> {
  const bytes = await element.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return calculateChecksum(Uint8Array.from(bytes));
}

function listAttachments(server: TestServer) {
  return server.query<{ owner_type: string; owner_id: string; kind: string }>(
    'SELECT owner_type, owner_id, kind FROM attachments',
  );
}

test('a photo, a video and a file attached offline reach a supervisor unchanged', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('ReportEditor');
  await chooseTurbine(phone, 'T-04');
  await phone.setOnline(false);
  await phone.fill('Error codes', 'E-104');
  await phone.fill('Solution applied', 'Retorqued the flange');
  await phone.tap('Add photo');
  await phone.tap('Take photo');
  const photoChecksum = await readShownChecksum(getPhoto(phone));
  await phone.tap('Done');
  await phone.tap('Add video');
  await phone.tap('Start recording');
  await expect(phone.getByText(/^Recording (?!0:00)/)).toBeVisible();
  await phone.tap('Stop recording');
  const videoChecksum = await readShownChecksum(getVideo(phone));
  await phone.tap('Done');
  await pickFiles(phone, 'Add file', [DOCUMENT]);
  await expect(phone.getControl(/Waiting to upload/)).toHaveCount(3);
  await phone.tap('Submit report');
  await expect(phone.getControl('Submit report')).toBeHidden();

  await phone.restart();
  await expect(phone.getControl(/4 to sync/)).toBeVisible();
  await phone.setOnline(true);
  await expect(phone.getControl(/to sync|not sent/)).toBeHidden();

  const [attachment] = await listAttachments(server);
  const supervisorPhone = await openPhone(ACCOUNTS.supervisor);
  await supervisorPhone.navigate('ReportDetail', { reportId: attachment?.owner_id ?? '' });
  const download = supervisorPhone.page.waitForEvent('download');
  await supervisorPhone.tap(`${DOCUMENT.name}, Uploaded`);
  const downloadedContent = await readFile(await (await download).path());
  expect(calculateChecksum(downloadedContent)).toBe(calculateChecksum(DOCUMENT.buffer));
  await supervisorPhone.tap('Photo 1, Uploaded');
  await expect.poll(() => readShownChecksum(getPhoto(supervisorPhone))).toBe(photoChecksum);
  await supervisorPhone.tap('Next');
  expect(await readShownChecksum(getVideo(supervisorPhone))).toBe(videoChecksum);
});

test('the photo of an inspection item survives an app kill', async ({ openPhone, server }) => {
  const template = await publishTemplate(server);
  const task = await createTask(server, { template_version_id: template.id });
  await transitionTask(server, task, ['accepted', 'in_progress']);
  const phone = await openPhone(ACCOUNTS.technician);
  await expect(phone.getByText(task.title)).toBeVisible();
  await phone.setOnline(false);
  await phone.navigate('InspectionRun', { taskId: task.id });
  await answerItem(phone, HOSES_ITEM.text, 'Fail');
  await phone.tap('Add photo');
  await phone.tap('Take photo');
  await expect(phone.getByText('Photo added')).toBeVisible();

  await phone.restart();
  await phone.navigate('InspectionRun', { taskId: task.id });

  await expect(phone.getControl('Photo 1, Waiting to upload')).toBeVisible();
  await phone.setOnline(true);
  await expect(phone.getControl('Photo 1, Uploaded')).toBeVisible();
  expect(await listAttachments(server)).toMatchObject([{ owner_type: 'inspection_item' }]);
});

test('a photo removed from a draft offline is not in the submitted report', async ({
  openPhone,
  server,
}) => {
  const draft = await createReport(server, { status: 'draft' });
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('ReportEditor', { reportId: draft.id });
  await takePhoto(phone);
  await phone.tap('Photo 1, Uploaded');
  await phone.setOnline(false);

  await phone.tap('Remove photo');
  await phone.tap('Remove attachment');
  await phone.tap('Submit report');
  await expect(phone.getControl('Submit report')).toBeHidden();
  await phone.setOnline(true);

  await expect
    .poll(() => server.getClient(ACCOUNTS.technician).call('getReport', { id: draft.id }))
    .toMatchObject({ status: 'submitted', attachments: [] });
});
