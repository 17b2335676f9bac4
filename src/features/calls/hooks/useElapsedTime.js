import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';

/** Returns the time since `startMs` as "12:08", and re-renders every second. */
export function useElapsedTime(startMs) {
  const { formatCountdown } = useFormatters();
  const now = useServerNow();

  return formatCountdown(now - (startMs ?? now));
}
