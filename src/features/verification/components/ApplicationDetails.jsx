import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  Divider,
  ListRow,
  Notice,
  Section,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { ProfileFacts } from '../../profile';
import { DecisionSummary } from './DecisionSummary';
import { DocumentTiles } from './DocumentTiles';

/** An application as the verifier sees it. `children` follow the documents. */
export function ApplicationDetails({ application, children }) {
  const { t } = useTranslation('verification');
  const { formatLawyerName, formatTimeAgo } = useFormatters();

  return (
    <>
      <Card>
        <ListRow
          compact
          leading={
            <Avatar
              name={application.displayName}
              photoUrl={application.largePhotoUrl}
              size={56}
            />
          }
          title={formatLawyerName(application.displayName)}
          subtitle={t('review.submitted', {
            timeAgo: formatTimeAgo(application.submittedAt),
          })}
        />
        <Divider />
        <ProfileFacts
          profile={application}
          fieldNames={['barAssociation', 'registryNo', 'admittedYear']}
        />
      </Card>
      {application.isRegistryNoTaken && (
        <Notice tone="warning">{t('apiErrors.registry_no_taken')}</Notice>
      )}
      <Section label={t('documents.title')}>
        <DocumentTiles files={application.files} />
        {children}
        <Notice icon={Lock}>{t('review.retention')}</Notice>
      </Section>
      <Section label={t('profile:sections.practice')}>
        <Card>
          <ProfileFacts
            profile={application}
            fieldNames={['areas', 'city', 'languages']}
          />
        </Card>
      </Section>
      {application.decisions.length > 0 && (
        <Section label={t('decisions.title')}>
          {application.decisions.map(decision => (
            <Card key={decision.id}>
              <DecisionSummary decision={decision} />
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}
