import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Column,
  HeroCard,
  Icon,
  IconTile,
  Row,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { formatContact } from '../../auth';
import { useLawyerProfileQuery } from '../../profile';

export function AccountCard({ name, photoUrl }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { email, phone } = useCurrentUser();

  return (
    <HeroCard onPress={() => navigation.navigate('Account')}>
      <Row>
        {name ? (
          <Avatar name={name} photoUrl={photoUrl} />
        ) : (
          <IconTile icon={UserRound} size={48} />
        )}
        <Column gap="none" flex={1}>
          <Text variant="subtitle" numberOfLines={2}>
            {name || t('account.title')}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {formatContact(email ?? phone)}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="accent" />
      </Row>
    </HeroCard>
  );
}

/** A lawyer's name belongs to the verified profile, not to the account. */
export function LawyerAccountCard() {
  const { data: profile } = useLawyerProfileQuery();
  return (
    <AccountCard name={profile?.displayName} photoUrl={profile?.photoUrl} />
  );
}
