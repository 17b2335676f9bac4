import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Avatar, HeroCard, Icon, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useConsultationsQuery } from '../hooks/useConsultationsQuery';
import { useCounterpart } from '../hooks/useCounterpart';

function NextConsultationRow({ consultation }) {
  const { t } = useTranslation('consultations');
  const { formatDayAndTime, formatTurkiyeTime } = useFormatters();
  const { name, avatarName, photoUrl } = useCounterpart(consultation);
  const subtitleParts = [
    formatTurkiyeTime(consultation.start),
    t(`next.${consultation.type}`, { name }),
  ];

  return (
    <ListRow
      compact
      leading={<Avatar name={avatarName} photoUrl={photoUrl} size={44} />}
      title={formatDayAndTime(consultation.start)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      trailing={<Icon icon={ChevronRight} color="accentText" />}
    />
  );
}

/** A card that opens the earliest accepted consultation. It renders nothing when there is none. */
export function NextConsultationCard() {
  const navigation = useNavigation();
  const consultation = useConsultationsQuery({ group: 'accepted' }).data?.[0];

  if (!consultation) {
    return null;
  }
  return (
    <HeroCard
      onPress={() =>
        navigation.navigate('ConsultationDetail', {
          consultationId: consultation.id,
        })
      }
    >
      <NextConsultationRow consultation={consultation} />
    </HeroCard>
  );
}
