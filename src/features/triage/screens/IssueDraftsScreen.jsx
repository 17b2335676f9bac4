import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  EmptyState,
  Notice,
  QueryBoundary,
  Screen,
  ScreenHeader,
} from '../../../components';
import { spacing } from '../../../theme';
import { DraftCard } from '../components/DraftCard';
import { useIssueDrafts } from '../hooks/useIssueDrafts';

export function IssueDraftsScreen({ navigation }) {
  const { t } = useTranslation('triage');
  const draftsQuery = useIssueDrafts();

  return (
    <Screen
      scroll={false}
      offlineBanner={false}
      header={<ScreenHeader title={t('drafts.title')} />}
    >
      <QueryBoundary query={draftsQuery}>
        {drafts =>
          drafts.length === 0 ? (
            <EmptyState
              icon={NotebookPen}
              title={t('drafts.empty.title')}
              message={t('drafts.empty.message')}
              action={{
                label: t('drafts.empty.action'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
              }}
            />
          ) : (
            <FlatList
              data={drafts}
              renderItem={({ item }) => <DraftCard draft={item} />}
              ListHeaderComponent={
                <Notice icon={Lock}>{t('drafts.privacy')}</Notice>
              }
              showsVerticalScrollIndicator={false}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingBottom: spacing.xxl },
});
