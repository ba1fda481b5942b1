import { z } from 'zod';

const MAX_NAME_LENGTH = 120;

/** The contract's `Name`, for a person, site or crew. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);
