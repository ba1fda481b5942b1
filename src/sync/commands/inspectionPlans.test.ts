import type { InspectionCreate, ItemResult } from '../../api/generated';
import { createTestInspection } from '../../testing/factories';
import { SyncTestApp } from '../../testing/SyncTestApp';
import { ANSWER_BATCH_DELAY_MS } from '../Workspace';

const draft = createTestInspection({ status: 'draft' });

function createAnswer(itemKey: string, result: ItemResult = 'pass'): InspectionCreate {
  return { ...draft, results: [{ id: itemKey, item_key: itemKey, result }] };
}

function startWithDraft(isOnline: boolean): Promise<SyncTestApp> {
  return SyncTestApp.start({ records: { inspection: [draft] }, isOnline });
}

test('answers given close together share one request, with each item’s last answer', async () => {
  const app = await startWithDraft(true);

  for (const answer of [createAnswer('oil'), createAnswer('pads'), createAnswer('oil', 'na')]) {
    await app.commands.saveInspection(answer);
    await app.advanceTime(ANSWER_BATCH_DELAY_MS / 3 + 1);
  }

  expect(app.listWrites()).toMatchObject([
    { body: { results: [{ item_key: 'oil', result: 'na' }, { item_key: 'pads' }] } },
  ]);
});

test('120 offline answers survive a restart in three items', async () => {
  const app = await startWithDraft(false);
  for (let index = 0; index < 120; index += 1) {
    await app.commands.saveInspection(createAnswer(`item-${index}`));
  }

  await app.restart();

  expect(app.getRecord('inspection', draft.id)?.results).toHaveLength(120);
  expect(app.state.outbox).toHaveLength(3);
});

test('an answer keeps the identity of the other results', async () => {
  const app = await startWithDraft(false);
  await app.commands.saveInspection(createAnswer('oil'));
  const previousResult = app.getRecord('inspection', draft.id)?.results[0];

  await app.commands.saveInspection(createAnswer('pads'));

  expect(app.getRecord('inspection', draft.id)?.results[0]).toBe(previousResult);
});

test('a correction keeps the answers of the refused submission', async () => {
  const app = await startWithDraft(true);
  app.server.refuse('PUT /inspections/*', { status: 422 });
  await app.commands.saveInspection({ ...createAnswer('oil'), status: 'submitted' });
  await app.waitUntilBlocked();
  await app.setOnline(false);

  await app.commands.saveInspection(createAnswer('pads'));

  expect(app.getRecord('inspection', draft.id)).toMatchObject({
    status: 'draft',
    syncState: 'pending',
    results: [{ item_key: 'oil' }, { item_key: 'pads' }],
  });
});

describe('after a queued submission', () => {
  const submission: InspectionCreate = { ...createAnswer('oil'), status: 'submitted' };

  test('a second tap on Submit queues nothing', async () => {
    const app = await startWithDraft(false);
    await app.commands.saveInspection(submission);

    await app.commands.saveInspection(submission);

    expect(app.state.outbox).toHaveLength(1);
  });

  test('a changed answer is queued, not dropped', async () => {
    const app = await startWithDraft(false);
    await app.commands.saveInspection(submission);

    await app.commands.saveInspection({ ...createAnswer('oil', 'na'), status: 'submitted' });

    expect(app.state.outbox.at(-1)).toMatchObject({ payload: { results: [{ result: 'na' }] } });
  });

  test('a refusal makes the inspection an editable draft again', async () => {
    const app = await startWithDraft(true);
    app.server.refuse('PUT /inspections/*', { status: 422 });

    await app.commands.saveInspection(submission);
    await app.waitUntilBlocked();

    expect(app.getRecord('inspection', draft.id)).toMatchObject({
      status: 'draft',
      syncState: 'failed',
    });
  });
});

test('later answers drop the link to a task that the server does not have', async () => {
  const app = await SyncTestApp.start();
  app.server.refuse('POST /inspections', {
    status: 422,
    errors: [{ field: 'task_id', code: 'unavailable' }],
  });
  const saveAnswer = (itemKey: string) =>
    app.commands.saveInspection({ ...createAnswer(itemKey), task_id: 'lost-in-restore' });
  await saveAnswer('oil');
  await app.waitUntilBlocked();
  await app.setOnline(false);

  await saveAnswer('pads');
  await saveAnswer('hoist');

  expect(app.state.outbox).toMatchObject([{ status: 'pending', payload: { task_id: undefined } }]);
});
