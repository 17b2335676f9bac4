import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  EmptyState,
  ListRow,
  PaginatedList,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useApplicationQueueQuery } from '../hooks/useVerifierQueries';

export function QueueScreen({ navigation }) {
  const { t } = useTranslation('verification');
  const { formatLawyerName, formatTimeAgo } = useFormatters();
  const queueQuery = useApplicationQueueQuery();

  function renderApplication({
    id,
    displayName,
    photoUrl,
    barAssociation,
    submittedAt,
  }) {
    const submittedText = t('review.submitted', {
      timeAgo: formatTimeAgo(submittedAt),
    });
    return (
      <Card>
        <ListRow
          compact
          leading={<Avatar name={displayName} photoUrl={photoUrl} />}
          title={formatLawyerName(displayName)}
          subtitle={`${barAssociation}\n${submittedText}`}
          onPress={() =>
            navigation.navigate('ApplicationReview', { lawyerId: id })
          }
        />
      </Card>
    );
  }

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <ScreenHeader
          large
          title={t('queue.title')}
          subtitle={t('queue.subtitle')}
        />
      }
    >
      <PaginatedList
        query={queueQuery}
        renderItem={({ item }) => renderApplication(item)}
        emptyState={
          <EmptyState
            icon={Inbox}
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
            action={{
              label: t('queue.refresh'),
              variant: 'secondary',
              loading: queueQuery.isFetching,
              onPress: () => queueQuery.refetch(),
            }}
          />
        }
      />
    </Screen>
  );
}
