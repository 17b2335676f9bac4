import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { useLawyerProfileQuery } from '../../profile';
import { ApplicationForm } from '../components/ApplicationForm';
import { ApplicationStatus } from '../components/ApplicationStatus';
import {
  useOwnVerificationFilesQuery,
  useSubmitApplication,
} from '../hooks/useOwnApplication';

export function ApplicationScreen() {
  const { t } = useTranslation('verification');
  const { haptics } = usePlatform();
  const [isEditing, setIsEditing] = useState(false);
  const profileQuery = useLawyerProfileQuery();
  const filesQuery = useOwnVerificationFilesQuery();
  const submission = useSubmitApplication();
  const unloadedQuery = [profileQuery, filesQuery].find(query => !query.data);
  const application = { profile: profileQuery.data, files: filesQuery.data };

  function handleSubmitted() {
    haptics.notifySuccess();
    setIsEditing(false);
  }

  if (unloadedQuery) {
    return <QueryScreen query={unloadedQuery} title={t('application.title')} />;
  }
  if (isEditing || application.profile.verification === 'draft') {
    return (
      <ApplicationForm
        {...application}
        isSubmitting={submission.isPending}
        onSubmit={() =>
          submission.mutate(undefined, { onSuccess: handleSubmitted })
        }
      />
    );
  }
  return (
    <ApplicationStatus {...application} onEdit={() => setIsEditing(true)} />
  );
}
