import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import {
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SubmitFooter,
  useSheet,
} from '../../../components';
import { Introduction } from '../components/Introduction';
import { ReauthenticationSheet } from '../components/ReauthenticationSheet';
import { useCreateKey } from '../hooks/useCreateKey';

const CONSEQUENCES = [
  { name: 'locked', icon: Lock, tone: 'warning' },
  { name: 'kept', icon: CalendarCheck, tone: 'success' },
  { name: 'peers', icon: Users, tone: 'info' },
];

export function KeyResetScreen() {
  const { t } = useTranslation('encryption');
  const createKey = useCreateKey();
  const sheet = useSheet();

  return (
    <Screen
      header={<ScreenHeader title={t('reset.title')} />}
      offlineBanner={false}
      footer={
        <SubmitFooter
          variant="danger"
          label={t('reset.submit')}
          onPress={sheet.open}
        />
      }
    >
      <Introduction
        headline={t('reset.headline')}
        message={t('reset.message')}
      />
      <ListCard>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            iconTone={tone}
            title={t(`reset.${name}.title`)}
            subtitle={t(`reset.${name}.subtitle`)}
          />
        ))}
      </ListCard>
      <ReauthenticationSheet
        {...sheet.props}
        title={t('reset.title')}
        message={t('reset.confirmMessage')}
        onConfirm={createKey}
      />
    </Screen>
  );
}
