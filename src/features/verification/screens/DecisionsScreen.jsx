import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Divider,
  EmptyState,
  Icon,
  ListRow,
  PaginatedList,
  Screen,
  ScreenHeader,
  SkeletonList,
  TextField,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { DecisionSummary } from '../components/DecisionSummary';
import { useDecisionsQuery } from '../hooks/useVerifierQueries';

export function DecisionsScreen({ navigation }) {
  const { t } = useTranslation('verification');
  const { formatLawyerName } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const decisionsQuery = useDecisionsQuery(searchText.trim());

  const renderDecision = decision => (
    <Card
      onPress={() =>
        navigation.navigate('ApplicationReview', {
          lawyerId: decision.lawyerId,
        })
      }
    >
      <ListRow
        compact
        title={formatLawyerName(decision.displayName)}
        subtitle={`${decision.barAssociation} · ${decision.registryNo}`}
        trailing={<Icon icon={ChevronRight} color="textMuted" />}
      />
      <Divider />
      <DecisionSummary decision={decision} />
    </Card>
  );
  const searchField = (
    <TextField
      hideLabel
      label={t('decisions.search')}
      placeholder={t('decisions.search')}
      icon={Search}
      value={searchText}
      onChangeText={setSearchText}
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
  const emptyState = searchText ? (
    <EmptyState
      compact
      icon={SearchX}
      title={t('common:noResults')}
      action={{ label: t('common:clear'), onPress: () => setSearchText('') }}
    />
  ) : (
    <EmptyState
      icon={ClipboardCheck}
      title={t('decisions.emptyTitle')}
      message={t('decisions.emptyMessage')}
      action={{
        label: t('decisions.openQueue'),
        onPress: () => navigation.navigate('Queue'),
      }}
    />
  );

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <ScreenHeader large title={t('decisions.title')} below={searchField} />
      }
    >
      <PaginatedList
        query={decisionsQuery}
        renderItem={({ item }) => renderDecision(item)}
        keyboardShouldPersistTaps="handled"
        skeleton={<SkeletonList leading="none" />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
