import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Section } from '../../../components';
import { useIssueDrafts } from '../hooks/useIssueDrafts';
import { DraftCard } from './DraftCard';

const RECENT_DRAFT_COUNT = 2;

/** The newest saved issues, with a link to the rest. */
export function RecentDrafts() {
  const { t } = useTranslation('triage');
  const navigation = useNavigation();
  const { data: drafts = [], error } = useIssueDrafts();

  if (drafts.length === 0) {
    return <ErrorNotice error={error} />;
  }
  return (
    <Section label={t('drafts.title')}>
      {drafts.slice(0, RECENT_DRAFT_COUNT).map(draft => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      {drafts.length > RECENT_DRAFT_COUNT && (
        <Button
          label={t('drafts.seeAll', { total: drafts.length })}
          variant="ghost"
          onPress={() => navigation.navigate('IssueDrafts')}
        />
      )}
    </Section>
  );
}
