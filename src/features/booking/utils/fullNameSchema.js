import * as z from 'zod';

const MAX_FULL_NAME_LENGTH = 100;
const TWO_WORDS_PATTERN = /\S\s+\S/;

export const fullNameSchema = z.object({
  fullName: z
    .string()
    .trim()
    .max(MAX_FULL_NAME_LENGTH, 'errors:apiErrors.max_length')
    .regex(TWO_WORDS_PATTERN, 'booking:fullName.incomplete'),
});
