import { ACCOUNTS } from '../support/accounts';
import { pickFiles, takePhoto } from '../support/attachments';
import { expect, test } from '../support/fixtures';
import { createReport } from '../support/reports';

const createDocument = (name: string, sizeBytes: number) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(sizeBytes, '%PDF-'),
});

test('capturing and viewing', async ({ openPhone, server, capture }) => {
  const { id: reportId } = await createReport(server, { status: 'draft' });
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('ReportEditor', { reportId });
  await phone.tap('Add photo');
  await phone.tap('Torch');
  await capture(phone, 'camera');
  await phone.tap('Take photo');
  await expect(phone.getByText('Photo added')).toBeVisible();
  await capture(phone, 'review');
  await phone.tap('Done');
  await expect(phone.getControl('Photo 1, Uploaded')).toBeVisible();

  const restoreUploads = await phone.delayRequests('/attachments');
  await takePhoto(phone);
  await takePhoto(phone);
  await phone.tap('Add video');
  await phone.tap('Start recording');
  // Resizing pauses the preview's camera, so the video gets its frames before the capture.
  await expect(phone.getByText(/^Recording 0:0[2-9]/)).toBeVisible();
  await capture(phone, 'recording');
  await phone.tap('Stop recording');
  await phone.tap('Done');
  await pickFiles(phone, 'Add file', [
    createDocument('Gearbox oil analysis, Harrow Fell T-04, second sample.pdf', 1_300_000),
    createDocument('Torque record.pdf', 0),
  ]);
  await phone.getByText('Torque record.pdf is empty.').scrollIntoViewIfNeeded();
  await capture(phone, 'field', { fullHeight: true });
  await restoreUploads();
  await expect(phone.getControl('Video 4, Uploaded')).toBeVisible();

  await phone.tap('Photo 1, Uploaded');
  await capture(phone, 'viewer');
  await phone.page.getByLabel('Attached photo').click({ position: { x: 310, y: 330 } });
  await capture(phone, 'viewer-zoomed');
  await phone.tap('Remove photo');
  await capture(phone, 'remove');

  const supervisorPhone = await openPhone(ACCOUNTS.supervisor);
  await supervisorPhone.navigate('ReportDetail', { reportId });
  await expect(supervisorPhone.getControl('Photo 3, Uploaded').locator('img')).toBeAttached();
  await capture(supervisorPhone, 'gallery', { fullHeight: true });
  await supervisorPhone.tap('Video 4, Uploaded');
  await capture(supervisorPhone, 'video');
  await expect(supervisorPhone.page.locator('video')).toBeVisible();
  await supervisorPhone.setOnline(false);
  await supervisorPhone.tap('Previous');
  await supervisorPhone.tap('Next');
  await capture(supervisorPhone, 'video-offline');
});

test('refusals', async ({ openPhone, server, capture }) => {
  const { id: reportId } = await createReport(server, { status: 'draft' });
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('ReportEditor', { reportId });
  await phone.failRequests('/attachments', 413, 'too_large');
  await takePhoto(phone);
  await expect(phone.getControl('Retry upload')).toBeVisible();
  await capture(phone, 'upload-failed', { fullHeight: true });

  await phone.setSwitch('cameraPermission', false);
  await phone.setSwitch('photoLibraryPermission', false);
  await phone.tap('Add photo');
  await phone.tap('Choose from library');
  await capture(phone, 'permission-denied');
});
