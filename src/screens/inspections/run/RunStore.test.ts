import type { ChecklistTemplate, InspectionCreate } from '../../../api/generated';
import { selectRecord } from '../../../redux/records/selectors';
import { createNumberedTemplate } from '../../../testing/checklistFixtures';
import { createTestInspection, createTestReferenceData } from '../../../testing/factories';
import type { FakeRequest } from '../../../testing/FakeApiServer';
import { flushPromises } from '../../../testing/flushPromises';
import { startTestApp } from '../../../testing/startTestApp';
import { RunStore } from './RunStore';

/** Starts a run offline, on the real outbox and a server that accepts every save. */
async function startOfflineRun(template: ChecklistTemplate) {
  const app = await startTestApp({ referenceData: { templates: [template] }, isOnline: false });
  const { commands, engine } = app.runtime.sessions.getWorkspace();
  const inspection = createTestInspection({ status: 'draft' });
  app.server.respond('P* /inspections*', ({ body }: FakeRequest) => ({
    ...inspection,
    status: (body as InspectionCreate).status,
  }));

  async function reconnectAndListSaves(): Promise<InspectionCreate[]> {
    app.services.connectivity.setOnline(true);
    await engine.waitUntilIdle();
    return app.server
      .listRequests('P* /inspections*')
      .map(request => request.body as InspectionCreate);
  }

  return {
    ...app,
    inspection,
    reconnectAndListSaves,
    runStore: new RunStore(inspection, template, commands.saveInspection),
  };
}

async function passItems(runStore: RunStore, startIndex: number, endIndex: number) {
  for (const item of runStore.items.slice(startIndex, endIndex)) {
    runStore.updateAnswer(item.key, answer => ({ ...answer, result: 'pass' }));
    await flushPromises();
  }
}

it('restores every answer after the app is killed at item 120 of 150', async () => {
  const template = createNumberedTemplate(150);
  const { runStore, services, inspection } = await startOfflineRun(template);
  await passItems(runStore, 0, 119);
  runStore.updateAnswer('item-120', answer => ({ ...answer, result: 'fail', note: 'Bolt shea' }));
  await flushPromises();

  // A new services object gets a new runtime over the same storage.
  const { store } = await startTestApp({ services: { ...services }, isSignedIn: false });
  const restoredInspection = selectRecord(store.getState(), 'inspection', inspection.id);
  const restoredRun = new RunStore(restoredInspection ?? inspection, template, jest.fn());

  expect(restoredRun.countResults()).toEqual({ pass: 119, fail: 1, na: 0 });
  expect(restoredRun.getAnswer('item-120')).toMatchObject({
    id: runStore.getAnswer('item-120')?.id,
    note: 'Bolt shea',
  });
});

it('gives an answer the same ID on two offline phones', async () => {
  const template = createNumberedTemplate(1);
  const inspection = createTestInspection({ status: 'draft' });
  const firstRun = new RunStore(inspection, template, jest.fn());
  const secondRun = new RunStore(inspection, template, jest.fn());

  await passItems(firstRun, 0, 1);
  await passItems(secondRun, 0, 1);

  expect(secondRun.getAnswer('item-1')).toMatchObject({ id: firstRun.getAnswer('item-1')?.id });
});

it('sends 150 offline answers in at most 4 requests', async () => {
  const { runStore, reconnectAndListSaves } = await startOfflineRun(createNumberedTemplate(150));
  await passItems(runStore, 0, 150);
  await runStore.submitInspection();

  const saves = await reconnectAndListSaves();

  expect(saves.length).toBeLessThanOrEqual(4);
  expect(new Set(saves.flatMap(save => save.results.map(result => result.item_key))).size).toBe(
    150,
  );
});

it('writes no more to storage for later answers than for the first ones', async () => {
  const { runStore, services } = await startOfflineRun(createNumberedTemplate(400));
  const setMany = jest.spyOn(services.keyValueStore, 'setMany');
  async function measureWrittenLength(startIndex: number, endIndex: number): Promise<number> {
    setMany.mockClear();
    await passItems(runStore, startIndex, endIndex);
    return JSON.stringify(setMany.mock.calls).length;
  }

  const firstHalfLength = await measureWrittenLength(0, 200);
  const secondHalfLength = await measureWrittenLength(200, 400);

  expect(secondHalfLength).toBeLessThan(firstHalfLength * 1.1);
});

it('submits version 1 when version 2 was published during the offline run', async () => {
  const firstVersion = createNumberedTemplate(2);
  const secondVersion = { ...createNumberedTemplate(3), id: 'version-2', version: 2 };
  const { runStore, server, reconnectAndListSaves } = await startOfflineRun(firstVersion);
  await passItems(runStore, 0, 2);
  server.respond(
    'GET /reference-data',
    createTestReferenceData({ templates: [firstVersion, secondVersion] }),
  );
  await reconnectAndListSaves();

  expect(runStore.rejectInvalidItems()).toEqual([]);
  await runStore.submitInspection();

  const saves = await reconnectAndListSaves();
  expect(saves[0]?.template_version_id).toBe(firstVersion.id);
  expect(saves.at(-1)?.status).toBe('submitted');
});

it('stores an answer whose write failed together with the next one', async () => {
  const { runStore, services, store, inspection } = await startOfflineRun(
    createNumberedTemplate(2),
  );
  services.keyValueStore.writeError = new Error('disk full');
  await passItems(runStore, 0, 1);
  expect(runStore.storageError).toBeDefined();

  services.keyValueStore.writeError = null;
  await passItems(runStore, 1, 2);

  expect(runStore.storageError).toBeUndefined();
  expect(selectRecord(store.getState(), 'inspection', inspection.id)?.results).toHaveLength(2);
});

it('visits unanswered items from the last answer onwards and wraps around', async () => {
  const { runStore } = await startOfflineRun(createNumberedTemplate(4));
  await passItems(runStore, 1, 3);

  const visitedKeys = [1, 2, 3].map(() => runStore.targetNextUnanswered()?.key);

  expect(visitedKeys).toEqual(['item-4', 'item-1', 'item-4']);
});
