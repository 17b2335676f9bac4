import { useEffect, useEffectEvent } from 'react';

/** Calls `onConsultationStale` when the last of `messages` is from a key that `consultation` does not list. */
export function useUnknownKeyReport({
  consultation,
  messages,
  onConsultationStale,
}) {
  const reportStale = useEffectEvent(() => onConsultationStale?.());
  const senderKeyId = messages?.at(-1)?.senderKey.id;
  const isListed = [consultation.client, consultation.lawyer].some(
    participant => participant?.key?.id === senderKeyId,
  );

  useEffect(() => {
    if (senderKeyId && !isListed) {
      reportStale();
    }
  }, [senderKeyId, isListed]);
}
