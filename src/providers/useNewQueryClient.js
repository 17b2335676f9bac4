import { useState } from 'react';

import { getErrorMessage } from '../api/errors';
import { createQueryClient } from '../api/queryClient';
import { showToast } from '../components';

function showErrorToast(error) {
  showToast(getErrorMessage(error), { tone: 'danger' });
}

/** Returns a query client that lives as long as the calling component. */
export function useNewQueryClient() {
  const [queryClient] = useState(() =>
    createQueryClient({ onMutationError: showErrorToast }),
  );
  return queryClient;
}
