import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { generateRandomBytes, generateUuid } from '../../../crypto/random';
import {
  encodeRecoveryCode,
  RECOVERY_CODE_WORD_COUNT,
  RECOVERY_SECRET_SIZE_BYTES,
} from '../../../crypto/recoveryCode';
import { ReauthenticationSheet } from '../components/ReauthenticationSheet';
import { RecoveryCodeCheckStep } from '../components/RecoveryCodeCheckStep';
import { RecoveryCodeDisplayStep } from '../components/RecoveryCodeDisplayStep';
import { useSaveBackup } from '../hooks/useSaveBackup';

const CHECKED_WORD_COUNT = 3;
const WORDS_PER_CHECK = RECOVERY_CODE_WORD_COUNT / CHECKED_WORD_COUNT;

/** `checkedIndexes` has one random index from each third of the code. */
function generateRecoveryCode() {
  const secret = generateRandomBytes(RECOVERY_SECRET_SIZE_BYTES);
  return {
    backup: { id: generateUuid(), secret },
    words: encodeRecoveryCode(secret),
    checkedIndexes: Array.from(
      generateRandomBytes(CHECKED_WORD_COUNT),
      (byte, checkIndex) =>
        checkIndex * WORDS_PER_CHECK + (byte % WORDS_PER_CHECK),
    ),
  };
}

/** The backup is uploaded only after the check, so an abandoned code never counts as one. */
export function CreateRecoveryCodeScreen({ navigation }) {
  const [{ backup, words, checkedIndexes }] = useState(generateRecoveryCode);
  const [step, setStep] = useState('display');
  const { saveBackup, sheetProps } = useSaveBackup({
    method: 'code',
    onSaved: () => setStep('saved'),
  });

  usePreventRemove(step === 'check', () => setStep('display'));

  useEffect(() => {
    if (step === 'saved') {
      navigation.goBack();
    }
  }, [step, navigation]);

  if (step === 'display') {
    return (
      <RecoveryCodeDisplayStep
        words={words}
        onContinue={() => setStep('check')}
      />
    );
  }
  return (
    <>
      <RecoveryCodeCheckStep
        words={words}
        checkedIndexes={checkedIndexes}
        onPassed={() => saveBackup(backup)}
      />
      <ReauthenticationSheet {...sheetProps} />
    </>
  );
}
