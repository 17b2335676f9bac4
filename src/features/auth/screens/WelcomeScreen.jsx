import { useIsFocused } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import {
  Button,
  Column,
  Headline,
  HeroBackground,
  Row,
  SectionLabel,
  Text,
  useSheet,
} from '../../../components';
import { setLanguage } from '../../../store/preferencesSlice';
import { radii, spacing, useStyles } from '../../../theme';
import { EmergencySheet } from '../../triage';
import { WelcomeIllustration } from '../components/WelcomeIllustration';

export function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const emergencySheet = useSheet();
  const otherLanguage = i18n.language === 'tr' ? 'en' : 'tr';

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <HeroBackground
        style={[styles.hero, { paddingTop: insets.top + spacing.md }]}
      >
        <Row wrap justify="space-between">
          <Text variant="title">{t('common:appName')}</Text>
          <Button
            variant="surface"
            size="small"
            icon={Languages}
            label={t('languageName', { lng: otherLanguage })}
            onPress={() => dispatch(setLanguage(otherLanguage))}
          />
        </Row>
        <WelcomeIllustration />
      </HeroBackground>
      <Column
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <SectionLabel>{t('welcome.label')}</SectionLabel>
        <Headline>{t('welcome.headline')}</Headline>
        <Text color="textMuted" style={styles.description}>
          {t('welcome.description')}
        </Text>
        <Button
          label={t('signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="secondary"
          label={t('signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="ghost"
          size="small"
          icon={LifeBuoy}
          label={t('welcome.emergency')}
          onPress={emergencySheet.open}
        />
      </Column>
      <EmergencySheet {...emergencySheet.props} />
    </ScrollView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background },
    content: { flexGrow: 1 },
    hero: {
      flexGrow: 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.xxl,
      paddingBottom: radii.sheet + spacing.lg,
    },
    panel: {
      marginTop: -radii.sheet,
      padding: spacing.xxl,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.background,
      boxShadow: `0 -1px 0 ${colors.border}`,
    },
    description: { marginBottom: spacing.md },
  });
