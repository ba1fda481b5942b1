import { createTestReport } from '../testing/factories';
import { findChangedFields } from './reportRevisions';

describe('findChangedFields', () => {
  it('lists the changed fields in the order of the form', () => {
    const amendedReport = createTestReport({ parts: 'Rectifier', error_codes: ['E-105'] });

    expect(findChangedFields(createTestReport(), amendedReport)).toEqual(['error_codes', 'parts']);
  });

  it('ignores differences of representation', () => {
    const previous = createTestReport({
      error_codes: ['A', 'B'],
      ended_at: '2026-03-10T08:00:00Z',
    });
    const current = {
      ...previous,
      error_codes: ['B', 'A'],
      ended_at: '2026-03-10T08:00:00.000Z',
      parts: '',
    };

    expect(findChangedFields(previous, current)).toEqual([]);
  });
});
