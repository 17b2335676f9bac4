import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  FadeIn,
  Headline,
  QueryBoundary,
  Rings,
  Screen,
} from '../../../components';
import { spacing } from '../../../theme';
import {
  ConsultationSummary,
  StatusCard,
  useConsultationQuery,
} from '../../consultations';

/** Confirms that a paid booking has reached the lawyer, and follows its status. */
export function BookingRequestedScreen({ route, navigation }) {
  const { consultationId } = route.params;
  const { t } = useTranslation('booking');
  const query = useConsultationQuery(consultationId);

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('requested.view')}
            onPress={() =>
              navigation.replace('ConsultationDetail', { consultationId })
            }
          />
          <Button
            label={t('common:done')}
            variant="ghost"
            size="small"
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Consultations' })
            }
          />
        </>
      }
    >
      <FadeIn style={styles.illustration}>
        <Rings icon={Send} size={148} />
        <Headline align="center">{t('requested.title')}</Headline>
      </FadeIn>
      <QueryBoundary query={query}>
        {consultation => (
          <>
            <StatusCard consultation={consultation} />
            <ConsultationSummary consultation={consultation} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { gap: spacing.lg, paddingVertical: spacing.md },
});
