import { useAccountKeysQuery } from './useAccountKeys';

/** Returns the backups of the current key. Those of earlier keys do not restore it. */
export function useBackupStatus() {
  const { data: accountKeys } = useAccountKeysQuery();
  const backups =
    accountKeys?.backups.filter(
      ({ keyId }) => keyId === accountKeys.currentKeyId,
    ) ?? [];
  return {
    backups,
    hasBackup: backups.length > 0,
    methods: backups.map(({ method }) => method),
  };
}
