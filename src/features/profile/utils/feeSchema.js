import { z } from 'zod';

import { isAmountAmbiguous, parseAmountKurus } from '../../../utils/money';

const MAX_FEE_KURUS = 100_000_000;

/** Converts a fee as typed in `language` to kuruş. Empty text gives null. */
export function createFeeSchema(language) {
  return z
    .string()
    .trim()
    .refine(
      text => !isAmountAmbiguous(text, language),
      'profile:validation.feeAmbiguous',
    )
    .refine(
      text => text === '' || parseAmountKurus(text, language) !== null,
      'profile:validation.feeInvalid',
    )
    .transform(text => parseAmountKurus(text, language))
    .pipe(
      z
        .number()
        .positive('profile:validation.feeZero')
        .max(MAX_FEE_KURUS, 'profile:validation.feeTooLarge')
        .nullable(),
    );
}
