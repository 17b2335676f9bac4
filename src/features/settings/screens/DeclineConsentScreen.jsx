import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, Text } from '../../../components';
import { AboutSection } from '../components/AboutSection';
import { AccountActionsCard } from '../components/AccountActionsCard';

/** What a user can still do without accepting the current legal texts. */
export function DeclineConsentScreen() {
  const { t } = useTranslation('settings');

  return (
    <Screen header={<ScreenHeader title={t('declineConsent.title')} />}>
      <Text color="textMuted">{t('declineConsent.description')}</Text>
      <AccountActionsCard />
      <AboutSection />
    </Screen>
  );
}
