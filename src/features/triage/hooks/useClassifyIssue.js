import { getServerNow } from '../../../api/serverClock';
import { generateUuid } from '../../../crypto/random';
import { usePlatform } from '../../../hooks/usePlatform';
import { createIssueDraft } from '../utils/issueDraft';
import { useSaveIssueDraft } from './useIssueDrafts';

/** Classifies a text and saves the result, as the draft `draftId` or else as a new draft. */
export function useClassifyIssue({ draftId, onSaved }) {
  const { haptics } = usePlatform();
  const saveDraft = useSaveIssueDraft();

  function classifyText(text) {
    const draft = createIssueDraft({
      id: draftId ?? generateUuid(),
      text,
      now: getServerNow(),
    });
    saveDraft.mutate(draft, {
      onSuccess() {
        haptics.notifySuccess();
        onSaved(draft);
      },
    });
  }

  return { classifyText, isPending: saveDraft.isPending };
}
