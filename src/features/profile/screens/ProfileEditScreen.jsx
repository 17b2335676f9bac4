import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../components';
import { ProfileEditor } from '../components/ProfileEditor';
import { useLawyerProfileQuery } from '../hooks/useLawyerProfile';

export function ProfileEditScreen() {
  const { t } = useTranslation('profile');
  const profileQuery = useLawyerProfileQuery();

  return (
    <QueryScreen query={profileQuery} title={t('edit.title')}>
      {profile => <ProfileEditor profile={profile} />}
    </QueryScreen>
  );
}
