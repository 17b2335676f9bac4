import { flattenPages } from '../../../api/pagination';

export const CONSULTATIONS_QUERY_KEY = ['consultations'];
const LISTS_QUERY_KEY = [...CONSULTATIONS_QUERY_KEY, 'list'];

export function getConsultationQueryKey(consultationId) {
  return [...CONSULTATIONS_QUERY_KEY, 'detail', consultationId];
}

export function getConsultationListQueryKey(filters) {
  return [...LISTS_QUERY_KEY, filters];
}

/** Responses and socket events arrive in any order, so `version` decides which copy is kept. */
export function selectLatestVersion(cached, received) {
  return cached && cached.version > received.version ? cached : received;
}

/** Returns the consultation from any cached list, or undefined. */
export function findListedConsultation(queryClient, consultationId) {
  return queryClient
    .getQueriesData({ queryKey: LISTS_QUERY_KEY })
    .flatMap(([, list]) => (list ? flattenPages(list) : []))
    .filter(({ id }) => id === consultationId)
    .reduce(selectLatestVersion, undefined);
}

function replaceListRow(list, consultation) {
  return {
    ...list,
    pages: list.pages.map(page => ({
      ...page,
      results: page.results.map(row =>
        row.id === consultation.id
          ? selectLatestVersion(row, consultation)
          : row,
      ),
    })),
  };
}

/** Updates every cached copy of `consultation`, and refetches the lists because its group may have changed. */
export function storeConsultation(queryClient, consultation) {
  queryClient.setQueryData(getConsultationQueryKey(consultation.id), cached =>
    selectLatestVersion(cached, consultation),
  );
  queryClient.setQueriesData(
    { queryKey: LISTS_QUERY_KEY },
    list => list && replaceListRow(list, consultation),
  );
  queryClient.invalidateQueries({ queryKey: LISTS_QUERY_KEY });
}
