import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { storeConsultation } from '../utils/consultationCache';

/** Returns a function that writes a consultation from a response or an event to the query cache. */
export function useStoreConsultation() {
  const queryClient = useQueryClient();
  return useCallback(
    consultation => storeConsultation(queryClient, consultation),
    [queryClient],
  );
}
