import { z } from 'zod';

import { MAX_ERROR_CODE_COUNT, validateErrorCode } from './errorCodes';

/** Reports an invalid code on the list itself, because one form field holds all of them. */
export const errorCodesSchema = z
  .array(z.string())
  .max(MAX_ERROR_CODE_COUNT, `Enter at most ${MAX_ERROR_CODE_COUNT} codes`)
  .superRefine((codes, context) => {
    const message = codes.map(validateErrorCode).find(Boolean);
    if (message) {
      context.addIssue({ code: 'custom', message, params: { code: 'invalid' } });
    }
  });
