import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import {
  ListCard,
  Screen,
  ScreenHeader,
  SubmitFooter,
  Text,
  useSheet,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { FactList } from '../components/FactList';
import { ForgotPasswordButton } from '../components/ForgotPasswordButton';
import { NavigationRow } from '../components/NavigationRow';

const CONSEQUENCES_BY_ROLE = {
  client: {
    removed: ['account', 'keys', 'clientBookings'],
    retained: ['records', 'messages'],
  },
  lawyer: {
    removed: ['account', 'profile', 'keys', 'lawyerBookings'],
    retained: ['records', 'messages'],
  },
  verifier: { removed: ['account'], retained: ['decisions'] },
};

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const { removed, retained } = CONSEQUENCES_BY_ROLE[useCurrentUser().role];
  const sheet = useSheet();

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} />}
      offlineBanner={false}
      footer={
        <SubmitFooter
          variant="danger"
          label={t('deletion.submit')}
          onPress={sheet.open}
        />
      }
    >
      <Text color="textMuted">{t('deletion.description')}</Text>
      <FactList
        label={t('deletion.removedLabel')}
        icon={X}
        iconColor="danger"
        facts={removed.map(name => t(`deletion.removed.${name}`))}
      />
      <FactList
        label={t('deletion.retainedLabel')}
        icon={Archive}
        iconColor="textMuted"
        facts={retained.map(name => t(`deletion.retained.${name}`))}
      />
      <ListCard>
        <NavigationRow
          icon={Download}
          title={t('deletion.exportFirst')}
          screen="DataExport"
        />
      </ListCard>
      <ForgotPasswordButton />
      <DeleteAccountSheet {...sheet.props} />
    </Screen>
  );
}
