import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import {
  Headline,
  Notice,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import {
  ExportButton,
  ParticipantExportButton,
} from '../components/ExportButton';
import { FactList } from '../components/FactList';

const CONTENTS_BY_ROLE = {
  client: ['account', 'consultations', 'messages', 'documents', 'drafts'],
  lawyer: ['account', 'profile', 'consultations', 'messages', 'documents'],
  verifier: ['account', 'decisions'],
};

export function DataExportScreen() {
  const { t } = useTranslation('settings');
  const { role } = useCurrentUser();

  return (
    <Screen
      header={<ScreenHeader title={t('export.title')} />}
      offlineBanner={false}
      footer={
        role === 'verifier' ? <ExportButton /> : <ParticipantExportButton />
      }
    >
      <Headline>{t('export.headline')}</Headline>
      <Text color="textMuted">{t('export.description')}</Text>
      <FactList
        label={t('export.contentsLabel')}
        icon={Check}
        iconColor="success"
        facts={CONTENTS_BY_ROLE[role].map(name => t(`export.contents.${name}`))}
      />
      <Notice tone="warning" title={t('export.warningTitle')}>
        {t('export.warning')}
      </Notice>
    </Screen>
  );
}
