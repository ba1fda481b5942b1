import type { AttachmentKind } from '../../api/generated';
import { MEGABYTE, type AttachmentOwner } from '../../domain/attachments';
import { createId } from '../../domain/createId';
import { selectUnsyncedCount } from '../../redux/outbox/selectors';
import { selectAttachmentItems } from '../../redux/uploads/selectors';
import {
  createTestChangePage,
  createTestInspection,
  createTestReport,
} from '../../testing/factories';
import { waitForAbort } from '../../testing/FakeApiServer';
import {
  createRefusal,
  createTestAttachment,
  FakeMediaServer,
} from '../../testing/FakeMediaServer';
import { rejectWithNetworkError } from '../../testing/fakes/rejectWithNetworkError';
import { flushPromises } from '../../testing/flushPromises';
import { startTestApp, type TestAppOptions } from '../../testing/startTestApp';
import { MAX_ATTEMPT_COUNT } from '../retryPolicy';

const STORED_PHOTO = createTestAttachment();
const DRAFT = createTestReport({ status: 'draft', revision: 0 });
const getOwner = ({ id }: { id: string }): AttachmentOwner => ({
  type: 'report',
  id,
  recordId: id,
});

async function startPhone(options: TestAppOptions = {}) {
  const app = await startTestApp({ records: { report: [DRAFT] }, ...options });
  const { services, store } = app;
  const workspace = app.runtime.sessions.getWorkspace();
  return {
    ...app,
    workspace,
    media: new FakeMediaServer(services),
    countUnsynced: () => selectUnsyncedCount(store.getState()),
    listItems: (owner = getOwner(DRAFT)) => selectAttachmentItems(store.getState(), owner),
    async addFile(content: string, owner = getOwner(DRAFT), kind: AttachmentKind = 'photo') {
      const file = services.fileStorage.createTemporaryFile({ content });
      const result = await workspace.uploads.addUpload(owner, kind, file);
      await flushPromises();
      return result;
    },
    async setOnline(isOnline: boolean) {
      services.connectivity.setOnline(isOnline);
      await flushPromises();
    },
    async skipBackoff() {
      services.clock.advanceBy(16_000);
      await flushPromises();
    },
  };
}

type Phone = Awaited<ReturnType<typeof startPhone>>;

function restartPhone({ workspace, services }: Phone): Promise<Phone> {
  workspace.stop();
  services.fileTransfer.handleUpload = rejectWithNetworkError;
  return startPhone({ services: { ...services } });
}

describe('adding', () => {
  it('keeps a file on the device until the server confirms it', async () => {
    const phone = await startPhone({ isOnline: false });

    await phone.addFile('flange');
    expect(await phone.services.fileStorage.listStoredKeys()).toHaveLength(1);
    await phone.setOnline(true);

    expect(phone.listItems()).toMatchObject([{ status: 'uploaded' }]);
    expect(await phone.services.fileStorage.listStoredKeys()).toEqual([]);
  });

  it('sends the file of an unsaved form only after its record', async () => {
    const phone = await startPhone();
    const report = createTestReport({ status: 'submitted' });
    phone.server.respond('POST /reports', report);

    await phone.addFile('flange', getOwner(report));
    expect(phone.media.listContents()).toEqual([]);
    await phone.workspace.commands.saveReport(report);
    await flushPromises();

    expect(phone.media.listContents()).toEqual(['flange']);
  });

  it('rejects a photo over 20 MB before queueing it', async () => {
    const { services, workspace, listItems } = await startPhone();
    const file = services.fileStorage.createTemporaryFile({ sizeBytes: 20 * MEGABYTE + 1 });

    const result = await workspace.uploads.addUpload(getOwner(DRAFT), 'photo', file);

    expect(result).toEqual({ rejection: 'photo.jpg is 20.1 MB. A photo can be up to 20 MB.' });
    expect(listItems()).toEqual([]);
  });

  it('counts uploaded and queued files towards the limit of 20', async () => {
    const attachments = Array.from({ length: 19 }, () => createTestAttachment());
    const phone = await startPhone({
      records: { report: [{ ...DRAFT, attachments }] },
      isOnline: false,
    });
    await phone.addFile('twentieth');

    expect(await phone.addFile('one too many')).toHaveProperty('rejection');
  });

  it('restores every photo of an inspection that was killed at item 120', async () => {
    const phone = await startPhone({ isOnline: false });
    const recordId = createTestInspection().id;
    const owners = Array.from({ length: 120 }, (): AttachmentOwner => ({
      type: 'inspection_item',
      id: createId(),
      recordId,
    }));
    for (const owner of owners) {
      await phone.addFile(owner.id, owner);
    }

    const restartedPhone = await restartPhone(phone);

    expect(owners.map(restartedPhone.listItems)).toEqual(owners.map(phone.listItems));
    expect(restartedPhone.countUnsynced()).toBe(120);
  });

  it('shows no attachment, after a restart too, for a file that could not be stored', async () => {
    const phone = await startPhone();
    phone.services.fileStorage.writeError = new Error('disk full');

    await expect(phone.addFile('flange')).rejects.toMatchObject({ apiError: { kind: 'storage' } });

    expect((await restartPhone(phone)).listItems()).toEqual([]);
  });
});

describe('sending', () => {
  it('keeps the badge until 175 photos have crossed a link that keeps dropping', async () => {
    const reports = Array.from({ length: 25 }, () => createTestReport());
    const phone = await startPhone({ records: { report: reports }, isOnline: false });
    const expectedContents = new Set<string>();
    for (const report of reports) {
      for (let index = 0; index < 7; index += 1) {
        expectedContents.add(`${report.id}/${index}`);
        await phone.addFile(`${report.id}/${index}`, getOwner(report));
      }
    }
    const { acceptUpload } = phone.media;
    const outcomes: (typeof acceptUpload)[] = [
      acceptUpload,
      acceptUpload,
      rejectWithNetworkError,
      (request, content) => acceptUpload(request, content).then(rejectWithNetworkError),
      waitForAbort,
    ];
    let attemptCount = 0;
    phone.services.fileTransfer.handleUpload = (request, content) =>
      (outcomes[attemptCount++ % outcomes.length] ?? acceptUpload)(request, content);

    for (let dropCount = 0; phone.countUnsynced() > 0 && dropCount < 1000; dropCount += 1) {
      await phone.setOnline(true);
      await phone.skipBackoff();
      await phone.skipBackoff();
      await phone.setOnline(false);
    }

    expect(phone.countUnsynced()).toBe(0);
    expect(phone.media.contentsById.size).toBe(175);
    expect(new Set(phone.media.listContents())).toEqual(expectedContents);
  });

  it('syncs other records and files after a video is refused with 413', async () => {
    const phone = await startPhone();
    const report = createTestReport();
    phone.server.respond('POST /reports', report);
    phone.services.fileTransfer.handleUpload = async (request, content) =>
      content === 'video'
        ? createRefusal(413, 'too_large')
        : phone.media.acceptUpload(request, content);

    await phone.addFile('video', getOwner(DRAFT), 'video');
    await phone.addFile('photo');
    await phone.workspace.commands.saveReport(report);
    await flushPromises();

    expect(phone.listItems()).toMatchObject([
      { kind: 'photo', status: 'uploaded' },
      { kind: 'video', status: 'failed' },
    ]);
    expect(phone.countUnsynced()).toBe(1);
  });

  it('syncs a record while an upload is stalled', async () => {
    const phone = await startPhone();
    const report = createTestReport();
    phone.server.respond('POST /reports', report);
    phone.services.fileTransfer.handleUpload = waitForAbort;
    await phone.addFile('flange');

    await phone.workspace.commands.saveReport(report);
    await flushPromises();

    expect(phone.store.getState().outbox).toEqual([]);
  });

  it('keeps the file when a Wi-Fi login page answers 200', async () => {
    const phone = await startPhone();
    phone.services.fileTransfer.handleUpload = async () => ({ status: 200, body: '<html>' });

    await phone.addFile('flange');

    expect(phone.listItems()).toMatchObject([{ status: 'pending' }]);
  });

  it('fails after five attempts and is requeued by a reconnect', async () => {
    const phone = await startPhone();
    const handleUpload = jest.fn(rejectWithNetworkError);
    phone.services.fileTransfer.handleUpload = handleUpload;
    await phone.addFile('flange');
    for (let waitCount = 0; waitCount < 6; waitCount += 1) {
      await phone.skipBackoff();
    }
    expect(handleUpload).toHaveBeenCalledTimes(5);
    expect(phone.listItems()).toMatchObject([{ status: 'failed' }]);

    phone.services.fileTransfer.handleUpload = phone.media.acceptUpload;
    await phone.setOnline(false);
    await phone.setOnline(true);

    expect(phone.media.listContents()).toEqual(['flange']);
  });

  describe('a file whose record has left the cache', () => {
    async function dropDraftFromCache(phone: Phone) {
      const tombstones = [
        { id: DRAFT.id, record_type: 'report' as const, site_id: DRAFT.site_id, change_number: 99 },
      ];
      phone.server.respond('GET /sync/changes', createTestChangePage({ tombstones }));
      await phone.workspace.engine.synchronizeRecords();
    }

    it('fails with the server’s refusal instead of waiting forever', async () => {
      const phone = await startPhone();
      phone.services.fileTransfer.handleUpload = rejectWithNetworkError;
      await phone.addFile('flange');
      await dropDraftFromCache(phone);
      phone.services.fileTransfer.handleUpload = async () => createRefusal(404, 'not_found');

      await phone.skipBackoff();

      expect(phone.listItems()).toMatchObject([{ status: 'failed' }]);
    });

    it('is sent although it was attached before the form was saved', async () => {
      const phone = await startPhone({ records: {} });
      phone.server.respond('POST /reports', DRAFT);
      phone.services.fileTransfer.handleUpload = rejectWithNetworkError;
      await phone.addFile('flange');
      await phone.workspace.commands.saveReport(DRAFT);
      await flushPromises();
      await dropDraftFromCache(phone);
      phone.services.fileTransfer.handleUpload = phone.media.acceptUpload;

      await phone.skipBackoff();

      expect(phone.media.listContents()).toEqual(['flange']);
    });
  });

  it('ends the session on a 401 and keeps the file for the next sign-in', async () => {
    const phone = await startPhone();
    phone.services.fileTransfer.handleUpload = async () => createRefusal(401, 'unauthorized');

    await phone.addFile('flange');

    expect(phone.store.getState().session.token).toBeUndefined();
    expect((await restartPhone(phone)).listItems()).toMatchObject([{ status: 'pending' }]);
  });
});

describe('removing', () => {
  const options = {
    records: { report: [{ ...DRAFT, attachments: [STORED_PHOTO] }] },
    isOnline: false,
  };

  it('sends an offline removal before the submission that followed it', async () => {
    const phone = await startPhone(options);
    phone.server.respond('DELETE /attachments/*', { id: STORED_PHOTO.id });
    await phone.workspace.uploads.discardUpload(STORED_PHOTO.id);
    await phone.workspace.commands.saveReport({ ...DRAFT, status: 'submitted' });

    await phone.setOnline(true);

    expect(phone.server.requests.map(({ method }) => method).slice(0, 2)).toEqual([
      'DELETE',
      'PUT',
    ]);
  });

  async function submitAfterFailedRemoval() {
    const phone = await startPhone(options);
    await phone.workspace.uploads.discardUpload(STORED_PHOTO.id);
    await phone.workspace.commands.saveReport({ ...DRAFT, status: 'submitted' });
    await phone.setOnline(true);
    return phone;
  }

  it('delays a submission while an earlier removal fails on the network', async () => {
    const phone = await submitAfterFailedRemoval();

    expect(phone.server.listRequests('PUT /reports/*')).toEqual([]);
  });

  it('makes the submission’s last attempt even if the removal never succeeds', async () => {
    const phone = await submitAfterFailedRemoval();

    for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      await phone.skipBackoff();
    }

    expect(phone.server.listRequests('PUT /reports/*')).toHaveLength(1);
  });

  it('keeps an unsent removal hidden after a restart', async () => {
    const phone = await startPhone(options);

    await phone.workspace.uploads.discardUpload(STORED_PHOTO.id);

    expect((await restartPhone(phone)).listItems()).toEqual([]);
  });

  it('shows an attachment again when the server refuses to remove it', async () => {
    const phone = await startPhone(options);
    phone.server.refuse('DELETE /attachments/*', { status: 409, code: 'already_submitted' });
    await phone.workspace.uploads.discardUpload(STORED_PHOTO.id);

    await phone.setOnline(true);

    expect(phone.listItems()).toHaveLength(1);
  });
});
