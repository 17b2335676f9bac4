import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryBoundary,
  Screen,
  ScreenHeader,
  UnsavedChangesGuard,
} from '../../../components';
import { IssueForm } from '../components/IssueForm';
import { useIssueDraft } from '../hooks/useIssueDrafts';

export function IssueEditScreen({ route, navigation }) {
  const { t } = useTranslation('triage');
  const draftQuery = useIssueDraft(route.params.draftId);
  const [editedText, setEditedText] = useState(null);
  const [isSaved, setIsSaved] = useState(false);

  // An effect, so that the guard is off before the screen closes.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen
      offlineBanner={false}
      header={<ScreenHeader title={t('edit.title')} />}
    >
      <QueryBoundary query={draftQuery}>
        {draft => (
          <IssueForm
            autoFocus
            draftId={draft.id}
            text={editedText ?? draft.text}
            onChangeText={setEditedText}
            onSaved={() => setIsSaved(true)}
          />
        )}
      </QueryBoundary>
      <UnsavedChangesGuard hasChanges={editedText !== null && !isSaved} />
    </Screen>
  );
}
