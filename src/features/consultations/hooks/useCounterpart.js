import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';

/** Returns the other participant's display `name`, and the `avatarName` and `photoUrl` for an `Avatar`. */
export function useCounterpart({ client, lawyer }) {
  const { t } = useTranslation('consultations');
  const { formatLawyerName } = useFormatters();
  const { role } = useCurrentUser();

  if (role === 'client' && lawyer) {
    return {
      name: formatLawyerName(lawyer.displayName),
      avatarName: lawyer.displayName,
      photoUrl: lawyer.photoUrl,
    };
  }
  if (role === 'lawyer' && client) {
    return {
      name: client.fullName,
      avatarName: client.fullName,
      photoUrl: null,
    };
  }
  return { name: t('deletedAccount'), avatarName: null, photoUrl: null };
}
