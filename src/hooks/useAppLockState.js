import { createContext, useContext } from 'react';

export const AppLockContext = createContext({ isLocked: false });

/**
 * For content that can appear over the lock screen.
 *
 * @returns {{ isLocked: boolean, requestUnlock?: () => void }}
 */
export function useAppLockState() {
  return useContext(AppLockContext);
}
