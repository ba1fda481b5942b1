import { z } from 'zod';

import { errorCodesSchema } from './errorCodesSchema';
import { MINUTE_MS, toMilliseconds } from './siteTime';

const MAX_DESCRIPTION_LENGTH = 8000;
const MAX_PARTS_LENGTH = 2000;
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;
export const MAX_REPORT_REVISION = 50;

const descriptionSchema = z.string().max(MAX_DESCRIPTION_LENGTH, 'Use at most 8,000 characters');

/** A draft needs a turbine, and values that the server can store. */
export const reportDraftSchema = z.object({
  turbine_id: z
    .string()
    .refine(Boolean, { message: 'Choose a turbine', params: { code: 'required' } }),
  error_codes: errorCodesSchema,
  no_error_code: z.boolean(),
  started_at: z.string(),
  ended_at: z.string(),
  problem: descriptionSchema,
  solution: descriptionSchema,
  parts: z.string().max(MAX_PARTS_LENGTH, 'Use at most 2,000 characters'),
});

export type ReportFormValues = z.infer<typeof reportDraftSchema>;

/** `code` is the server's error code for the same rule. */
function describeRule(field: keyof ReportFormValues, code: string, message: string) {
  return { path: [field], params: { code }, message };
}

/** The rules for submitting or amending a report at `nowMs`. */
export function createReportSubmissionSchema(nowMs: number) {
  return reportDraftSchema
    .refine(
      report => report.no_error_code || report.error_codes.length > 0,
      describeRule('error_codes', 'required', 'Add a code, or choose “No code”'),
    )
    .refine(
      report => !report.no_error_code || report.error_codes.length === 0,
      describeRule('error_codes', 'conflicts_with_no_code', 'Remove the codes, or clear “No code”'),
    )
    .refine(
      report => toMilliseconds(report.ended_at) >= toMilliseconds(report.started_at),
      describeRule('ended_at', 'before_start', 'End is before start'),
    )
    .refine(
      report => toMilliseconds(report.ended_at) <= nowMs + FUTURE_TOLERANCE_MS,
      describeRule('ended_at', 'in_future', 'End is in the future'),
    )
    .refine(
      report => report.solution.trim() !== '',
      describeRule('solution', 'required', 'Describe the solution you applied'),
    );
}
