import rules from '../../rules/inspectionSubmission.json';
import type { InspectionResultInput } from '../api/generated';
import { listChecklistItems } from './checklists';
import { validateItemResult } from './inspectionValidation';

// The app validates only on submission; the run's tests cover saving an incomplete draft.
const submissionCases = rules.cases.filter(({ status }) => status === 'submitted');

it.each(submissionCases)('$name', ({ results, expectedErrors }) => {
  const answers = results as Omit<InspectionResultInput, 'id'>[];

  const actualErrors = listChecklistItems(rules.sections).flatMap(item => {
    const code = validateItemResult(
      item,
      answers.find(answer => answer.item_key === item.key),
    );
    return code ? [{ field: `results.${item.key}`, code }] : [];
  });

  expect(actualErrors).toEqual(expectedErrors);
});
