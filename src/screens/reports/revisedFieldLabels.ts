import type { RevisedField } from '../../domain/reportRevisions';

export const REVISED_FIELD_LABELS: Record<RevisedField, string> = {
  turbine_id: 'Turbine',
  error_codes: 'Error codes',
  started_at: 'Start',
  ended_at: 'End',
  problem: 'Problem',
  solution: 'Solution',
  parts: 'Parts',
};
