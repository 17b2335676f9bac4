import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import {
  Headline,
  IconButton,
  Logo,
  Screen,
  ScreenHeader,
  Section,
  useSheet,
} from '../../../components';
import { NextConsultationCard } from '../../consultations';
import { NotificationsButton } from '../../notifications';
import { EmergencySheet, NewIssueForm, RecentDrafts } from '../../triage';
import { AreaShortcuts } from '../components/AreaShortcuts';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const emergencySheet = useSheet();

  return (
    <Screen
      header={
        <ScreenHeader
          leading={<Logo />}
          title={t('common:appName')}
          trailing={
            <>
              <IconButton
                icon={LifeBuoy}
                label={t('triage:emergency.title')}
                onPress={emergencySheet.open}
              />
              <NotificationsButton />
            </>
          }
        />
      }
    >
      <NextConsultationCard />
      <Section label={t('triage:form.label')}>
        <Headline>{t('headline')}</Headline>
        <NewIssueForm />
      </Section>
      <AreaShortcuts
        onSelect={area =>
          navigation.navigate('Lawyers', { area, online: false })
        }
      />
      <RecentDrafts />
      <EmergencySheet {...emergencySheet.props} />
    </Screen>
  );
}
