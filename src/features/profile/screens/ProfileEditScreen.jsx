import { useTranslation } from 'react-i18next';

import { QueryBoundary, Screen, ScreenHeader } from '../../../components';
import { ProfileEditor } from '../components/ProfileEditor';
import { useLawyerProfileQuery } from '../hooks/useLawyerProfile';

export function ProfileEditScreen() {
  const { t } = useTranslation('profile');
  const profileQuery = useLawyerProfileQuery();

  if (!profileQuery.data) {
    return (
      <Screen header={<ScreenHeader title={t('edit.title')} />}>
        <QueryBoundary query={profileQuery} />
      </Screen>
    );
  }
  return <ProfileEditor profile={profileQuery.data} />;
}
