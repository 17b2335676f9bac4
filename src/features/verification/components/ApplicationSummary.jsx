import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  DetailRow,
  Row,
  SectionLabel,
} from '../../../components';
import { ProfileFacts } from '../../profile';
import { FILE_KINDS, findFile } from '../utils/applicationProgress';

function SummarySection({ label, onEdit, children }) {
  const { t } = useTranslation('common');

  return (
    <Column gap="none">
      <Row wrap gap="none" justify="space-between">
        <SectionLabel>{label}</SectionLabel>
        <Button
          size="small"
          variant="link"
          label={t('edit')}
          aria-label={`${t('edit')}, ${label}`}
          onPress={onEdit}
        />
      </Row>
      <Card>{children}</Card>
    </Column>
  );
}

export function ApplicationSummary({ profile, files, onEditStep }) {
  const { t } = useTranslation('verification');

  return (
    <>
      <SummarySection
        label={t('profile:sections.practice')}
        onEdit={() => onEditStep('practice')}
      >
        <ProfileFacts
          profile={profile}
          fieldNames={['displayName', 'areas', 'city', 'languages']}
        />
      </SummarySection>
      <SummarySection
        label={t('profile:sections.registration')}
        onEdit={() => onEditStep('registration')}
      >
        <ProfileFacts
          profile={profile}
          fieldNames={['barAssociation', 'registryNo', 'admittedYear']}
        />
      </SummarySection>
      <SummarySection
        label={t('documents.title')}
        onEdit={() => onEditStep('documents')}
      >
        {FILE_KINDS.map(kind => (
          <DetailRow
            key={kind}
            label={t(`fileKinds.${kind}`)}
            value={t(
              findFile(files, kind) ? 'documents.added' : 'documents.missing',
            )}
          />
        ))}
      </SummarySection>
    </>
  );
}
