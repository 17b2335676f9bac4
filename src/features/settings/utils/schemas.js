import { z } from 'zod';

import { currentPasswordSchema, newPasswordSchema } from '../../auth';

export const passwordChangeFormSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});

export const deletionFormSchema = z.object({ password: currentPasswordSchema });
