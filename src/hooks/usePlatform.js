import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** @returns {typeof import('../platform').nativePlatform} The adapters that the entry point passed in. */
export function usePlatform() {
  return useContext(PlatformContext);
}
