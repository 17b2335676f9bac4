import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FadeIn,
  Notice,
  QueryBoundary,
  Screen,
  ScreenHeader,
} from '../../../components';
import { AreaChoices } from '../components/AreaChoices';
import { DeleteDraftButton } from '../components/DeleteDraftButton';
import { DescriptionSection } from '../components/DescriptionSection';
import { ResultCard } from '../components/ResultCard';
import { ResultFooter } from '../components/ResultFooter';
import { UrgentHelp } from '../components/UrgentHelp';
import { useDraftActions } from '../hooks/useDraftActions';
import { useIssueDraft } from '../hooks/useIssueDrafts';

export function IssueResultScreen({ route, navigation }) {
  const { draftId } = route.params;
  const { t } = useTranslation('triage');
  const draftQuery = useIssueDraft(draftId);
  const draft = draftQuery.data;
  const actions = useDraftActions(draft);
  const scrollRef = useRef(null);

  // The area picker is far below the card that shows its result.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [draft?.area]);

  return (
    <Screen
      offlineBanner={false}
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={t('result.title')}
          trailing={
            <DeleteDraftButton
              draftId={draftId}
              onDeleted={navigation.goBack}
            />
          }
        />
      }
      footer={
        draft?.area && (
          <ResultFooter draft={draft} onOpenLawyers={actions.openLawyers} />
        )
      }
    >
      <QueryBoundary query={draftQuery}>
        {() =>
          draft && (
            <>
              <FadeIn>
                <ResultCard draft={draft} />
              </FadeIn>
              {draft.urgency === 'high' && <UrgentHelp />}
              <Notice tone="info" title={t('result.notAdvice.title')}>
                {t('result.notAdvice.message')}
              </Notice>
              <AreaChoices draft={draft} actions={actions} />
              <DescriptionSection draft={draft} onEdit={actions.openEditor} />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
