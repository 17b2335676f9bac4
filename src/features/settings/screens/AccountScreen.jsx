import { parseISO } from 'date-fns/parseISO';
import AtSign from 'lucide-react-native/icons/at-sign';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DetailRow,
  ListCard,
  Notice,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatContact } from '../../auth';
import { NavigationRow } from '../components/NavigationRow';

export function AccountScreen() {
  const { t } = useTranslation('settings');
  const { formatFullDate } = useFormatters();
  const user = useCurrentUser();

  return (
    <Screen header={<ScreenHeader title={t('account.title')} />}>
      <ListCard>
        {user.role !== 'lawyer' && (
          <NavigationRow
            icon={UserRound}
            title={t('name.label')}
            subtitle={user.fullName || t('name.missing')}
            screen="ChangeName"
          />
        )}
        <NavigationRow
          icon={AtSign}
          title={t('contact.title')}
          subtitle={formatContact(user.email ?? user.phone)}
          screen="ChangeContact"
        />
      </ListCard>
      <Card>
        <DetailRow
          label={t('auth:signUp.role')}
          value={t(`account.roles.${user.role}`)}
        />
        <DetailRow
          label={t('auth:fields.birthDate')}
          value={formatFullDate(parseISO(user.birthDate))}
        />
        <DetailRow
          label={t('account.createdAt')}
          value={formatFullDate(user.createdAt)}
        />
        {user.consentAt && (
          <DetailRow
            label={t('account.consentAt')}
            value={formatFullDate(user.consentAt)}
          />
        )}
      </Card>
      <Notice icon={EyeOff}>{t('account.visibility')}</Notice>
    </Screen>
  );
}
