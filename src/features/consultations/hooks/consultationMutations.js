import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { generateUuid } from '../../../crypto/random';
import {
  createConsultation,
  performConsultationAction,
} from '../api/consultationsApi';
import {
  CONSULTATIONS_QUERY_KEY,
  storeConsultation,
} from '../utils/consultationCache';

/** Stores the returned consultation. A failure usually means a stale copy, so it triggers a refetch. */
function useConsultationMutation(
  mutationFn,
  { onSuccess, onError, ...options } = {},
) {
  const queryClient = useQueryClient();

  return useMutation({
    ...options,
    mutationFn,
    onSuccess: consultation => {
      storeConsultation(queryClient, consultation);
      onSuccess?.(consultation);
    },
    onError: error => {
      queryClient.invalidateQueries({ queryKey: CONSULTATIONS_QUERY_KEY });
      onError?.(error);
    },
  });
}

/** `mutate(request)`, without `id`. A retry of a failed request reuses its id, so it creates no second hold. */
export function useCreateConsultation(options) {
  const unansweredRequest = useRef(null);

  return useConsultationMutation(async request => {
    const hash = hashKey([request]);
    if (unansweredRequest.current?.hash !== hash) {
      unansweredRequest.current = { hash, id: generateUuid() };
    }
    const consultation = await createConsultation({
      ...request,
      id: unansweredRequest.current.id,
    });
    unansweredRequest.current = null;
    return consultation;
  }, options);
}

/** `mutate(consultation)`. It succeeds for every gateway outcome: read `payment.status`. */
export function usePayConsultation(options) {
  return useConsultationMutation(
    ({ id }) => performConsultationAction(id, 'pay'),
    options,
  );
}

/** `mutate(consultation)` */
export function useConfirmConsultation(options) {
  return useConsultationMutation(
    ({ id }) => performConsultationAction(id, 'confirm'),
    options,
  );
}

/** `mutate(consultation)` */
export function useDeclineConsultation(options) {
  return useConsultationMutation(
    ({ id }) => performConsultationAction(id, 'decline'),
    options,
  );
}

/** `mutate(consultation)` */
export function useCompleteConsultation(options) {
  return useConsultationMutation(
    ({ id }) => performConsultationAction(id, 'complete'),
    options,
  );
}

/** `mutate(consultation)`. The server refuses when the cost differs from the one that the user saw. */
export function useCancelConsultation(options) {
  return useConsultationMutation(
    ({ id, cancellationCostKurus }) =>
      performConsultationAction(id, 'cancel', {
        costKurus: cancellationCostKurus,
      }),
    options,
  );
}

/** `mutate({ id, start })`, where `start` is the new slot. */
export function useRescheduleConsultation(options) {
  return useConsultationMutation(
    ({ id, start }) => performConsultationAction(id, 'reschedule', { start }),
    options,
  );
}
