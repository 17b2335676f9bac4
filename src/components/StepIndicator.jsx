import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, useStyles } from '../theme';
import { Row } from './Row';

/** The progress through a form of `stepCount` steps. `step` starts at 1. */
export function StepIndicator({ step, stepCount, style }) {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('step', { step, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      gap="xs"
      style={style}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < step && styles.reached]}
        />
      ))}
    </Row>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    segment: {
      flex: 1,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    reached: { backgroundColor: colors.accent },
  });
