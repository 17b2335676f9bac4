import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Notice,
  Screen,
  ScreenHeader,
  StepIndicator,
  useCopyText,
} from '../../../components';
import { Introduction } from './Introduction';
import { RecoveryCodeWords } from './RecoveryCodeWords';

export function RecoveryCodeDisplayStep({ words, onContinue }) {
  const { t } = useTranslation('encryption');
  const copyText = useCopyText();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('methods.code.name')}
          below={<StepIndicator step={1} stepCount={2} />}
        />
      }
      footer={<Button label={t('recoveryCode.savedIt')} onPress={onContinue} />}
    >
      <Introduction
        headline={t('recoveryCode.wordsHeadline')}
        message={t('recoveryCode.wordsMessage')}
      />
      <RecoveryCodeWords words={words} />
      <Notice tone="warning" title={t('recoveryCode.warningTitle')}>
        {t('recoveryCode.warning')}
      </Notice>
      <Button
        variant="surface"
        size="small"
        icon={Copy}
        label={t('common:copy')}
        onPress={() => copyText(words.join(' '))}
      />
    </Screen>
  );
}
