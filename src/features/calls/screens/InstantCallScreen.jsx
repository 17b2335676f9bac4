import { useTranslation } from 'react-i18next';

import { QueryScreen, SkeletonList } from '../../../components';
import { useLawyerQuery } from '../../lawyerDirectory';
import { InstantCallForm } from '../components/InstantCallForm';

export function InstantCallScreen({ route }) {
  const { t } = useTranslation('calls');
  const { lawyerId, area } = route.params;
  const query = useLawyerQuery(lawyerId);

  return (
    <QueryScreen
      query={query}
      title={t('instant.title')}
      skeleton={<SkeletonList count={3} />}
    >
      {lawyer => (
        <InstantCallForm
          lawyer={lawyer}
          area={area}
          onLawyerStale={query.refetch}
        />
      )}
    </QueryScreen>
  );
}
