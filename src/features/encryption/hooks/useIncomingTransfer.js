import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getErrorCode } from '../../../api/errors';
import { generateKeyPair } from '../../../crypto/keyPair';
import { decryptTransfer } from '../../../crypto/transferCipher';
import {
  createKeyTransfer,
  deleteKeyTransfer,
  fetchKeyTransfer,
} from '../api/encryptionApi';
import { formatTransferCode } from '../utils/transferCode';
import { useAccountKeys } from './useAccountKeys';
import { useRestoreKeyPairs } from './useRestoreKeyPairs';

const POLL_INTERVAL_MS = 1500;
const UNCACHED_QUERY_OPTIONS = { gcTime: 0, meta: { persist: false } };

function isExpiryError(error) {
  return getErrorCode(error) === 'key_transfer_not_found';
}

function isAwaitingApproval({ state }) {
  return !state.data?.senderKey && !isExpiryError(state.error);
}

/** Runs one transfer on the new device while mounted: requests it, waits for approval and restores the keys. */
export function useIncomingTransfer() {
  const [ephemeralKeyPair] = useState(generateKeyPair);
  const transferId = ephemeralKeyPair.id;
  const { keys: publicKeys } = useAccountKeys();
  const restoreKeyPairs = useRestoreKeyPairs();

  const requestQuery = useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['keyTransferRequest', transferId],
    queryFn: () => createKeyTransfer(transferId),
    staleTime: 'static',
  });
  const pollQuery = useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['keyTransfer', transferId],
    queryFn: () => fetchKeyTransfer(transferId),
    enabled: query => requestQuery.isSuccess && isAwaitingApproval(query),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const { mutate: restoreTransfer, error } = useMutation({
    mutationFn: async transfer =>
      restoreKeyPairs(
        await decryptTransfer({ transfer, ephemeralKeyPair, publicKeys }),
      ),
    meta: { showsOwnError: true },
  });

  useEffect(() => {
    if (pollQuery.data?.senderKey) {
      restoreTransfer(pollQuery.data);
    }
  }, [pollQuery.data, restoreTransfer]);

  useEffect(
    () => () => {
      // If this fails, the server deletes the transfer once it has expired.
      deleteKeyTransfer(transferId).catch(() => {});
    },
    [transferId],
  );

  return {
    transferCode: formatTransferCode(ephemeralKeyPair),
    requestQuery,
    isExpired: isExpiryError(pollQuery.error),
    error,
  };
}
