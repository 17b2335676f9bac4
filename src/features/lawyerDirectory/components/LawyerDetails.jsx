import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Badge,
  Card,
  Column,
  FadeIn,
  Notice,
  Row,
  Text,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { hasAnyFee, ProfileFacts } from '../../profile';
import { FeeRow } from './FeeRow';
import { NextSlotCard } from './NextSlotCard';

const FIELD_NAMES = [
  'areas',
  'city',
  'languages',
  'barAssociation',
  'admittedYear',
];

export function LawyerDetails({ lawyer }) {
  const { t } = useTranslation('lawyerDirectory');
  const { formatLawyerName } = useFormatters();

  return (
    <FadeIn style={styles.content}>
      <Column align="center" gap="sm" style={styles.identity}>
        <Avatar
          name={lawyer.displayName}
          photoUrl={lawyer.largePhotoUrl}
          online={lawyer.online}
          size={96}
        />
        <Text role="heading" variant="headline" align="center">
          {formatLawyerName(lawyer.displayName)}
        </Text>
        <Row gap="sm" justify="center" wrap>
          <Badge
            tone="accent"
            icon={BadgeCheck}
            label={t('profile.verified')}
          />
          <Badge
            tone={lawyer.online ? 'success' : 'neutral'}
            label={t(lawyer.online ? 'online' : 'offline')}
          />
        </Row>
      </Column>
      <Card>
        <FeeRow fees={lawyer.fees} />
      </Card>
      <Card>
        <ProfileFacts divided profile={lawyer} fieldNames={FIELD_NAMES} />
      </Card>
      {hasAnyFee(lawyer.fees) && <NextSlotCard lawyerId={lawyer.id} />}
      <Notice>{t('profile.independence')}</Notice>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  identity: { marginBottom: spacing.sm },
});
