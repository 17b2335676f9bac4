import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import {
  Avatar,
  Column,
  HeroCard,
  Icon,
  Row,
  Text,
  Touchable,
  useLayoutSize,
} from '../../../components';
import { UnreadBadge } from '../../messaging';
import { useCounterpart } from '../hooks/useCounterpart';
import { ConsultationCaption } from './ConsultationCaption';
import { JoinButton } from './JoinButton';
import { StartCountdownLabel } from './StartCountdownLabel';

/** The list row of a consultation whose call can be joined now. */
export function JoinableConsultationCard({ consultation }) {
  const navigation = useNavigation();
  const { name, avatarName, photoUrl } = useCounterpart(consultation);
  const { isNarrow } = useLayoutSize();

  return (
    <HeroCard>
      <Row wrap gap="sm" justify="space-between">
        <StartCountdownLabel start={consultation.start} />
        <UnreadBadge consultationId={consultation.id} />
      </Row>
      <Touchable
        onPress={() =>
          navigation.navigate('ConsultationDetail', {
            consultationId: consultation.id,
          })
        }
      >
        <Row>
          <Avatar name={avatarName} photoUrl={photoUrl} size={52} />
          <Column gap="none" flex={1}>
            <Text variant="subtitle">{name}</Text>
            <ConsultationCaption consultation={consultation} />
          </Column>
          {!isNarrow && <Icon icon={ChevronRight} color="accentText" />}
        </Row>
      </Touchable>
      <JoinButton consultation={consultation} />
    </HeroCard>
  );
}
