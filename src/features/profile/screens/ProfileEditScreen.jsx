import { useTranslation } from 'react-i18next';

import { QueryScreen, SkeletonList } from '../../../components';
import { FieldsSkeleton } from '../components/FieldsSkeleton';
import { ProfileEditor } from '../components/ProfileEditor';
import { useLawyerProfileQuery } from '../hooks/useLawyerProfile';

export function ProfileEditScreen() {
  const { t } = useTranslation('profile');
  const profileQuery = useLawyerProfileQuery();

  return (
    <QueryScreen
      query={profileQuery}
      title={t('edit.title')}
      skeleton={
        <>
          <SkeletonList count={1} />
          <FieldsSkeleton count={4} />
        </>
      }
    >
      {profile => <ProfileEditor profile={profile} />}
    </QueryScreen>
  );
}
