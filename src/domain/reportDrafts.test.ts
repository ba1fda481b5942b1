import { createTestReport } from '../testing/factories';
import { listUnfinishedReports, toReportFormValues } from './reportDrafts';

function createAutosave(report: ReturnType<typeof createTestReport>, solution = report.solution) {
  return {
    reportId: report.id,
    baseRevision: report.revision,
    values: { ...toReportFormValues(report), solution },
    savedAt: report.updated_at,
  };
}

describe('listUnfinishedReports', () => {
  it('lists a draft with unsaved input once, with that input', () => {
    const draft = createTestReport({ status: 'draft', revision: 0 });

    expect(listUnfinishedReports([draft], [createAutosave(draft, 'Newer text')])).toMatchObject([
      { kind: 'unsaved', values: { solution: 'Newer text' } },
    ]);
  });

  it('lists input for a submitted report that has left the cache as an amendment', () => {
    const autosave = createAutosave(createTestReport(), 'Newer text');

    expect(listUnfinishedReports([], [autosave])).toMatchObject([{ kind: 'amendment' }]);
  });

  it('omits input that the submitted report already contains', () => {
    const report = createTestReport();

    expect(listUnfinishedReports([report], [createAutosave(report)])).toEqual([]);
  });
});
