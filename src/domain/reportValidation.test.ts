import sharedRules from '../../rules/reportValidation.json';
import { createReportSubmissionSchema, reportDraftSchema } from './reportValidation';

const submissionSchema = createReportSubmissionSchema(Date.parse(sharedRules.now));

describe('report validation', () => {
  it.each(sharedRules.cases)('$name', ({ changes, expectedErrors }) => {
    const report = { ...sharedRules.report, ...changes };
    const schema = report.status === 'draft' ? reportDraftSchema : submissionSchema;

    const { error } = schema.safeParse({
      ...report,
      turbine_id: report.turbine_id ?? '',
      parts: '',
    });

    const actualErrors = (error?.issues ?? []).map(issue => ({
      field: issue.path[0],
      code: issue.code === 'custom' ? String(issue.params?.code) : issue.code,
    }));
    expect(actualErrors).toEqual(expectedErrors);
  });
});
