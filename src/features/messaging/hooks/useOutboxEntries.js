import {
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';

import { usePeerKey } from '../../encryption';
import { useMessagingStores } from './useMessagingStores';

/** Returns the unsent messages of `consultation`, and resumes paused ones once its keys are trusted. */
export function useOutboxEntries(consultation) {
  const { outbox } = useMessagingStores();
  const allEntries = useSyncExternalStore(outbox.subscribe, outbox.getEntries);
  const entries = useMemo(
    () => allEntries.filter(entry => entry.consultation.id === consultation.id),
    [allEntries, consultation.id],
  );

  const trustedKeyId = usePeerKey(consultation).peerKey?.id;
  const hasEntries = entries.length > 0;
  const resumeEntries = useEffectEvent(() =>
    outbox.resumeEntries(consultation),
  );

  useEffect(() => {
    if (trustedKeyId && hasEntries) {
      resumeEntries();
    }
  }, [trustedKeyId, hasEntries]);

  return entries;
}
