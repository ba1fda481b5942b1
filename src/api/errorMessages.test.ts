import { parseErrorResponse } from './apiError';
import { describeError, describeFieldErrors } from './errorMessages';

const validationError = parseErrorResponse(
  422,
  JSON.stringify({
    status: 422,
    code: 'validation_failed',
    errors: [
      { field: 'ended_at', code: 'in_future' },
      { field: 'results.oil_level', code: 'note_required' },
    ],
  }),
);

test('names the field and the cause of a validation error', () => {
  expect(describeError(validationError)).toBe('End: This cannot be in the future.');
});

test('words each field error for display at its field', () => {
  expect(describeFieldErrors(validationError)).toEqual({
    ended_at: 'This cannot be in the future.',
    'results.oil_level': 'A failed item needs a note.',
  });
});

test('treats a 401 that is not our problem document as a network error', () => {
  expect(parseErrorResponse(401, '<html>Proxy sign-in</html>').kind).toBe('network');
});

test('shows no technical text for an unexpected exception', () => {
  expect(describeError(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});
