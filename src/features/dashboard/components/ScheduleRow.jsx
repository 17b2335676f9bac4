import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, Text, useLayoutSize } from '../../../components';
import { CONSULTATION_TYPE_ICONS } from '../../../config/icons';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCounterpart } from '../../consultations';

export function ScheduleRow({ consultation }) {
  const { t } = useTranslation('domain');
  const navigation = useNavigation();
  const { formatTime, formatTurkiyeTime } = useFormatters();
  const { name } = useCounterpart(consultation);
  const { isStacked } = useLayoutSize();
  const { id, start, type, area, status } = consultation;
  const hasStarted = status !== 'confirmed';
  const details = [
    t(`consultationTypes.${type}.name`),
    t(`areas.${area}.shortName`),
    formatTurkiyeTime(start),
    hasStarted && t(`consultations:statuses.${status}`),
  ];

  return (
    <ListRow
      leading={
        <Text tabular weight="semiBold">
          {formatTime(start)}
        </Text>
      }
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        !isStacked && (
          <IconTile
            icon={
              status === 'completed' ? Check : CONSULTATION_TYPE_ICONS[type]
            }
            tone={hasStarted ? 'success' : 'neutral'}
          />
        )
      }
      chevron={false}
      onPress={() =>
        navigation.navigate('ConsultationDetail', { consultationId: id })
      }
    />
  );
}
