import { useEffect, useState } from 'react';

import { getServerNow } from '../../../api/serverClock';

/** Whether the ISO time `instant`, at most a few hours ahead, has passed on the server's clock. */
export function useHasPassed(instant) {
  const instantMs = Date.parse(instant);
  const [latestPassedMs, setLatestPassedMs] = useState(getServerNow);

  useEffect(() => {
    const timer = setTimeout(
      () => setLatestPassedMs(instantMs),
      Math.max(0, instantMs - getServerNow()),
    );
    return () => clearTimeout(timer);
  }, [instantMs]);

  return latestPassedMs >= instantMs;
}
