import { createContext, useContext } from 'react';

export const SocketContext = createContext(null);

/** @returns {ReturnType<typeof import('../api/socket').createSocket>} */
export function useSocket() {
  return useContext(SocketContext);
}
