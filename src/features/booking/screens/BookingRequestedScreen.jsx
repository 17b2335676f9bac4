import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  FadeIn,
  Headline,
  QueryBoundary,
  Rings,
  Screen,
} from '../../../components';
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
      <FadeIn>
        <Column gap="sm">
          <Rings icon={Send} size={132} />
          <Headline align="center">{t('requested.title')}</Headline>
        </Column>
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
