import FileLock from 'lucide-react-native/icons/file-lock';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import { ListCard, Section } from '../../../components';
import { NavigationRow } from './NavigationRow';

export function AboutSection() {
  const { t } = useTranslation('settings');

  return (
    <Section label={t('sections.about')}>
      <ListCard>
        <NavigationRow
          icon={FileLock}
          title={t('auth:legal.privacy')}
          screen="LegalDocument"
          params={{ document: 'privacy' }}
        />
        <NavigationRow
          icon={ScrollText}
          title={t('auth:legal.terms')}
          screen="LegalDocument"
          params={{ document: 'terms' }}
        />
        <NavigationRow
          icon={Mail}
          title={t('operator.title')}
          screen="Operator"
        />
      </ListCard>
    </Section>
  );
}
