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

const WORDS_PER_THIRD = RECOVERY_CODE_WORD_COUNT / 3;

/** Always includes the last word, which a small screen shows only after scrolling. */
function chooseCheckedIndexes() {
  const [firstByte, secondByte] = generateRandomBytes(2);
  return [
    firstByte % WORDS_PER_THIRD,
    WORDS_PER_THIRD + (secondByte % WORDS_PER_THIRD),
    RECOVERY_CODE_WORD_COUNT - 1,
  ];
}

function generateRecoveryCode() {
  const secret = generateRandomBytes(RECOVERY_SECRET_SIZE_BYTES);
  return {
    backup: { id: generateUuid(), secret },
    words: encodeRecoveryCode(secret),
    checkedIndexes: chooseCheckedIndexes(),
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
