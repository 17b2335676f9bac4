import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, StepIndicator } from '../../../components';
import { extractWords } from '../../../crypto/recoveryCode';
import { FormScreen, useApiForm } from '../../auth';
import { SECRET_INPUT_PROPS } from '../utils/secretInputProps';

function createWordSchema(expectedWord) {
  return z
    .string()
    .refine(
      text => extractWords(text).join(' ') === expectedWord,
      'encryption:recoveryCode.wrongWord',
    );
}

/** Asks for the `words` at `checkedIndexes`, and awaits `onPassed` once they match. */
export function RecoveryCodeCheckStep({ words, checkedIndexes, onPassed }) {
  const { t } = useTranslation('encryption');
  const form = useApiForm({
    schema: z.object({
      answers: z.tuple(
        checkedIndexes.map(index => createWordSchema(words[index])),
      ),
    }),
    defaultValues: { answers: checkedIndexes.map(() => '') },
    onSubmit: onPassed,
  });

  return (
    <FormScreen
      form={form}
      title={t('methods.code.name')}
      headerBelow={<StepIndicator step={2} stepCount={2} />}
      headline={t('recoveryCode.checkHeadline')}
      description={t('recoveryCode.checkMessage')}
      submitButton={{ label: t('recoveryCode.finish') }}
    >
      {checkedIndexes.map((wordIndex, fieldIndex) => {
        const isLast = fieldIndex === checkedIndexes.length - 1;
        return (
          <FormTextField
            key={wordIndex}
            {...SECRET_INPUT_PROPS}
            control={form.control}
            name={`answers.${fieldIndex}`}
            label={t('recoveryCode.wordLabel', { position: wordIndex + 1 })}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior="submit"
            onSubmitEditing={
              isLast
                ? form.submit
                : () => form.setFocus(`answers.${fieldIndex + 1}`)
            }
          />
        );
      })}
    </FormScreen>
  );
}
