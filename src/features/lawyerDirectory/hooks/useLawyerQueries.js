import { useQuery } from '@tanstack/react-query';

import {
  fetchLawyer,
  fetchLawyers,
  fetchSlots,
} from '../api/lawyerDirectoryApi';

export const LAWYER_LISTS_QUERY_KEY = ['lawyers', 'list'];
export const getLawyerQueryKey = lawyerId => ['lawyers', 'detail', lawyerId];
const getSlotsQueryKey = lawyerId => ['lawyers', 'slots', lawyerId];

export function useLawyersQuery(filters) {
  return useQuery({
    queryKey: [...LAWYER_LISTS_QUERY_KEY, filters],
    queryFn: () => fetchLawyers(filters),
  });
}

export function useLawyerQuery(lawyerId) {
  return useQuery({
    queryKey: getLawyerQueryKey(lawyerId),
    queryFn: () => fetchLawyer(lawyerId),
  });
}

export function useSlotsQuery(lawyerId) {
  return useQuery({
    queryKey: getSlotsQueryKey(lawyerId),
    queryFn: () => fetchSlots(lawyerId),
  });
}
