import { useEffect, useEffectEvent } from 'react';

const STALE_CONSULTATION_CODES = ['key_replaced', 'action_not_permitted'];

/** Calls `onConsultationStale` when the `errorCode` of one of `unsentItems` shows a changed key or status. */
export function useStaleConsultationReport(unsentItems, onConsultationStale) {
  const reportStale = useEffectEvent(() => onConsultationStale?.());
  const refusedCount = unsentItems.filter(item =>
    STALE_CONSULTATION_CODES.includes(item.errorCode),
  ).length;

  useEffect(() => {
    if (refusedCount > 0) {
      reportStale();
    }
  }, [refusedCount]);
}
