import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard, Section } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { LANGUAGES } from '../../../i18n';
import {
  selectPreferences,
  setLanguage,
  setThemeMode,
} from '../../../store/preferencesSlice';
import { NavigationRow } from './NavigationRow';
import { SelectRow } from './SelectRow';

export function PreferencesSection() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { role } = useCurrentUser();
  const preferences = useSelector(selectPreferences);
  const systemOption = {
    value: 'system',
    label: t('preferences.system'),
    description: t('preferences.systemDescription'),
  };
  const languageOptions = LANGUAGES.map(language => ({
    value: language,
    label: t('auth:languageName', { lng: language }),
  }));

  return (
    <Section label={t('sections.preferences')}>
      <ListCard>
        {role !== 'verifier' && (
          <NavigationRow
            icon={Bell}
            title={t('preferences.notifications')}
            screen="NotificationPreferences"
          />
        )}
        <SelectRow
          icon={Languages}
          title={t('preferences.language')}
          options={[systemOption, ...languageOptions]}
          value={preferences.language}
          onChange={language => dispatch(setLanguage(language))}
        />
        <SelectRow
          icon={SunMoon}
          title={t('preferences.theme')}
          options={[
            { ...systemOption, icon: SunMoon },
            { value: 'light', label: t('preferences.light'), icon: Sun },
            { value: 'dark', label: t('preferences.dark'), icon: Moon },
          ]}
          value={preferences.themeMode}
          onChange={mode => dispatch(setThemeMode(mode))}
        />
      </ListCard>
    </Section>
  );
}
