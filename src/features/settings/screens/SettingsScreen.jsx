import Constants from 'expo-constants';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import IdCard from 'lucide-react-native/icons/id-card';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  ListCard,
  Screen,
  ScreenHeader,
  Section,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { spacing } from '../../../theme';
import { AboutSection } from '../components/AboutSection';
import { AccountActionsCard } from '../components/AccountActionsCard';
import { AccountCard, LawyerAccountCard } from '../components/AccountCard';
import { NavigationRow } from '../components/NavigationRow';
import { PreferencesSection } from '../components/PreferencesSection';
import { SecuritySection } from '../components/SecuritySection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { role, fullName } = useCurrentUser();
  const isLawyer = role === 'lawyer';

  return (
    <Screen
      header={<ScreenHeader large title={t('navigation:Settings')} />}
      contentStyle={styles.content}
    >
      <Column>
        {isLawyer ? <LawyerAccountCard /> : <AccountCard name={fullName} />}
        {role !== 'verifier' && (
          <ListCard>
            {isLawyer && (
              <NavigationRow
                icon={IdCard}
                title={t('profile')}
                screen="ProfileEdit"
              />
            )}
            {isLawyer && (
              <NavigationRow
                icon={BadgeCheck}
                title={t('verification')}
                screen="Application"
              />
            )}
            <NavigationRow
              icon={Wallet}
              title={t('payments')}
              screen="Payments"
            />
          </ListCard>
        )}
      </Column>
      <SecuritySection />
      <PreferencesSection />
      <AboutSection />
      <Section label={t('sections.data')}>
        <AccountActionsCard />
      </Section>
      <Column gap="xs">
        <Text variant="caption" color="textMuted" align="center">
          {t('disclaimer')}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
