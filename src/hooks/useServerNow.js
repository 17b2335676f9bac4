import { useEffect, useState } from 'react';

import { getServerNow } from '../api/serverClock';

/**
 * Returns the server's time in epoch milliseconds, and re-renders the calling
 * component every `intervalMs`. Call it in a leaf component.
 */
export function useServerNow(intervalMs = 1000) {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
