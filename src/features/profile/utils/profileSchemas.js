import { z } from 'zod';

// These check only that a field is filled in. The server normalizes and validates the formats.

export const practiceSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'profile:apiErrors.invalid_display_name'),
  city: z.string().min(1, 'profile:validation.city'),
  languages: z.array(z.string()).min(1, 'profile:validation.languages'),
  areas: z.array(z.string()).min(1, 'profile:validation.areas'),
});

export const registrationSchema = z.object({
  barAssociation: z.string().min(1, 'profile:validation.barAssociation'),
  registryNo: z.string().trim().min(1, 'profile:apiErrors.invalid_registry_no'),
  admittedYear: z.number('profile:validation.admittedYear'),
});

export const profileSchema = practiceSchema.extend(registrationSchema.shape);
