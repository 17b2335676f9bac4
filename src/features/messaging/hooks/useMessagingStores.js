import { createContext, useContext } from 'react';

export const MessagingStoresContext = createContext(null);

/**
 * @returns {{
 *   threadStore: ReturnType<typeof import('../state/threadStore').createThreadStore>,
 *   outbox: ReturnType<typeof import('../state/outbox').createOutbox>,
 * }}
 */
export function useMessagingStores() {
  return useContext(MessagingStoresContext);
}
