import { QueryClientProvider } from '@tanstack/react-query';

import { useNewQueryClient } from './useNewQueryClient';

/** The providers of the screens before sign-in. Nothing is persisted. */
export function AnonymousProviders({ children }) {
  const queryClient = useNewQueryClient();
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
