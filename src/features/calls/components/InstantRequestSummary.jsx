import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Row, SectionLabel, Text } from '../../../components';
import { AREA_ICONS } from '../../../config/icons';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCounterpart } from '../../consultations';
import { CountdownRing } from './CountdownRing';

/** What both participants see while an instant request rings. */
export function InstantRequestSummary({
  consultation,
  countdownCaption,
  hidesDetails = false,
  children,
}) {
  const { t } = useTranslation('calls');
  const { formatAmount } = useFormatters();
  const { name } = useCounterpart(consultation);
  const { area, type, feeKurus } = consultation;

  return (
    <Column gap="xxl" align="center" justify="center" style={styles.summary}>
      <SectionLabel>{t(`request.label.${type}`)}</SectionLabel>
      <CountdownRing consultation={consultation} caption={countdownCaption} />
      {!hidesDetails && (
        <Column style={styles.details}>
          <Text variant="headline" align="center">
            {name}
          </Text>
          <Row gap="sm" justify="center" wrap>
            <Badge
              tone="accent"
              icon={AREA_ICONS[area]}
              label={t(`domain:areas.${area}.shortName`)}
            />
            <Badge
              tone="success"
              icon={Check}
              label={t('request.reserved', { amount: formatAmount(feeKurus) })}
            />
          </Row>
        </Column>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
  details: { alignSelf: 'stretch' },
});
