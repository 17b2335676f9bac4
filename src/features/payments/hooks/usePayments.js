import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { cursorPageOptions, flattenPages } from '../../../api/pagination';
import { getServerNow } from '../../../api/serverClock';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import {
  fetchMonthlyTotals,
  fetchPayment,
  fetchPayments,
  refundConsultation,
} from '../api/paymentsApi';
import {
  getCapturedKurus,
  getStatementMonth,
  markMonthBoundaries,
} from '../utils/monthlyTotals';

const PAYMENTS_QUERY_KEY = ['payments'];
const PAYMENT_LIST_QUERY_KEY = [...PAYMENTS_QUERY_KEY, 'list'];

const selectPayments = data => markMonthBoundaries(flattenPages(data));

export function usePaymentsQuery() {
  const query = useInfiniteQuery({
    ...cursorPageOptions,
    queryKey: PAYMENT_LIST_QUERY_KEY,
    queryFn: ({ pageParam }) => fetchPayments(pageParam),
    select: selectPayments,
  });
  useSocketEvent('consultation.status', () => query.refetch());
  return query;
}

/** Starts from the row in the cached list, so that the summary opens at once and offline. */
export function usePaymentQuery(paymentId) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [...PAYMENTS_QUERY_KEY, 'detail', paymentId],
    queryFn: () => fetchPayment(paymentId),
    initialData: () => {
      const list = queryClient.getQueryData(PAYMENT_LIST_QUERY_KEY);
      return list && flattenPages(list).find(({ id }) => id === paymentId);
    },
  });
  useSocketEvent('consultation.status', () => query.refetch());
  return query;
}

export function useMonthlyTotalsQuery({ select } = {}) {
  const query = useQuery({
    queryKey: [...PAYMENTS_QUERY_KEY, 'monthlyTotals'],
    queryFn: fetchMonthlyTotals,
    select,
  });
  useSocketEvent('consultation.status', () => query.refetch());
  return query;
}

/** Returns a query whose `data` is the kuruş captured in the current month in Türkiye. */
export function useCurrentMonthTotal() {
  return useMonthlyTotalsQuery({
    select: totals =>
      getCapturedKurus(totals, getStatementMonth(getServerNow())),
  });
}

export function useRefundConsultation({ onRefunded }) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: refundConsultation,
    onSuccess: consultation => {
      onRefunded(consultation);
      return queryClient.invalidateQueries({ queryKey: PAYMENTS_QUERY_KEY });
    },
    meta: { showsOwnError: true },
  });
}
