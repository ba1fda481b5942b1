import type { Inspection, ItemResult } from '../api/generated';
import {
  createTestInspection,
  createTestTask,
  TEST_SUPERVISOR_ID,
  TEST_TEMPLATE_VERSION_ID,
  TEST_USER_ID,
} from '../testing/factories';
import { renderWithServices } from '../testing/renderWithServices';
import { useChecklistProgress, type ChecklistProgress } from './useChecklistProgress';

const task = createTestTask({
  assignee_id: TEST_USER_ID,
  template_version_id: TEST_TEMPLATE_VERSION_ID,
});

function createDraft(result: ItemResult, overrides: Partial<Inspection>): Inspection {
  const draft = createTestInspection({ task_id: task.id, status: 'draft', ...overrides });
  const itemResult = {
    id: draft.id,
    inspection_id: draft.id,
    item_key: 'oil_level',
    result,
    answered_by: draft.inspector_id,
    attachments: [],
  };
  return { ...draft, results: [itemResult] };
}

async function readProgress(inspections: Inspection[]): Promise<ChecklistProgress | undefined> {
  let progress: ChecklistProgress | undefined;
  function ProgressReader() {
    progress = useChecklistProgress(task);
    return null;
  }
  await renderWithServices(<ProgressReader />, {
    records: { task: [task], inspection: inspections },
  });
  return progress;
}

it('counts the template’s items before the checklist is started', async () => {
  expect(await readProgress([])).toMatchObject({
    inspectionId: undefined,
    answeredCount: 0,
    itemCount: 2,
  });
});

it('follows the assignee’s newest draft after the task was handed back', async () => {
  const firstDraft = createDraft('pass', { updated_at: '2026-03-10T06:00:00Z' });
  const currentDraft = createDraft('fail', { updated_at: '2026-03-10T07:00:00Z' });
  const colleagueDraft = createDraft('pass', {
    updated_at: '2026-03-10T08:00:00Z',
    inspector_id: TEST_SUPERVISOR_ID,
  });

  const progress = await readProgress([firstDraft, currentDraft, colleagueDraft]);

  expect(progress).toMatchObject({
    inspectionId: currentDraft.id,
    answeredCount: 1,
    failedCount: 1,
  });
});
