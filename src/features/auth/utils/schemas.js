import { format } from 'date-fns/format';
import { z } from 'zod';

import { isUnderAge, parseBirthDate } from './birthDate';
import { getContactErrorCode } from './contact';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_FULL_NAME_LENGTH = 100;
const TWO_WORDS_PATTERN = /\S\s+\S/;

export const CODE_LENGTH = 6;
export const UNDER_AGE_ERROR_KEY = 'auth:apiErrors.under_age';

const emailOrPhoneSchema = z
  .string()
  .trim()
  .min(1, 'auth:validation.contactRequired')
  .refine(text => getContactErrorCode(text) === null, {
    error: ({ input }) => `auth:apiErrors.${getContactErrorCode(input)}`,
  });

export const currentPasswordSchema = z
  .string()
  .min(1, 'auth:validation.passwordRequired');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'auth:apiErrors.password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'errors:apiErrors.max_length')
  .regex(/\D/, 'auth:apiErrors.password_entirely_numeric');

const birthDateSchema = z
  .string()
  .transform(parseBirthDate)
  .pipe(
    z
      .date('auth:apiErrors.birth_date_invalid')
      .refine(date => !isUnderAge(date), UNDER_AGE_ERROR_KEY),
  )
  .transform(date => format(date, 'yyyy-MM-dd'));

export const contactFormSchema = z.object({ emailOrPhone: emailOrPhoneSchema });

export const fullNameFormSchema = z.object({
  fullName: z
    .string()
    .trim()
    .max(MAX_FULL_NAME_LENGTH, 'errors:apiErrors.max_length')
    .regex(TWO_WORDS_PATTERN, 'auth:validation.fullNameIncomplete'),
});

export const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, 'auth:validation.codeIncomplete'),
});

export const consentFormSchema = z.object({
  privacyNoticeRead: z.literal(true, 'auth:validation.privacyNoticeRequired'),
  termsAccepted: z.literal(true, 'auth:validation.termsRequired'),
});

export const signInFormSchema = contactFormSchema.extend({
  password: currentPasswordSchema,
});

export const signUpFormSchema = contactFormSchema.extend({
  role: z.enum(['client', 'lawyer']),
  password: newPasswordSchema,
  birthDate: birthDateSchema,
  ...consentFormSchema.shape,
});

export const passwordResetFormSchema = codeFormSchema.extend({
  password: newPasswordSchema,
});
