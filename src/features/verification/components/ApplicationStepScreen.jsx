import { useTranslation } from 'react-i18next';

import {
  Column,
  Headline,
  Notice,
  Screen,
  ScreenHeader,
  SectionLabel,
  StepIndicator,
  SubmitFooter,
  Text,
} from '../../../components';
import { APPLICATION_STEPS } from '../utils/applicationProgress';

/** The frame of one of `APPLICATION_STEPS`. `action` holds the props of the main button. */
export function ApplicationStepScreen({
  step,
  rejectReason,
  action,
  onStepChange,
  children,
}) {
  const { t } = useTranslation('verification');
  const stepIndex = APPLICATION_STEPS.indexOf(step);
  const previousStep = APPLICATION_STEPS[stepIndex - 1];
  const progress = { step: stepIndex + 1, stepCount: APPLICATION_STEPS.length };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('application.title')}
          onBack={previousStep && (() => onStepChange(previousStep))}
          below={<StepIndicator {...progress} />}
        />
      }
      footer={<SubmitFooter {...action} />}
    >
      <Column gap="sm">
        <SectionLabel>{t('common:step', progress)}</SectionLabel>
        <Headline>{t(`steps.${step}.headline`)}</Headline>
        <Text color="textMuted">{t(`steps.${step}.description`)}</Text>
      </Column>
      {rejectReason ? (
        <Notice tone="warning" title={t('application.reason')}>
          {rejectReason}
        </Notice>
      ) : null}
      {children}
    </Screen>
  );
}
