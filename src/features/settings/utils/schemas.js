import { z } from 'zod';

import { currentPasswordSchema, newPasswordSchema } from '../../auth';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 100;

export const nameFormSchema = z.object({
  fullName: z
    .string()
    .trim()
    .min(MIN_NAME_LENGTH, 'settings:name.required')
    .max(MAX_NAME_LENGTH, 'errors:apiErrors.max_length'),
});

export const passwordChangeFormSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});

export const deletionFormSchema = z.object({ password: currentPasswordSchema });
