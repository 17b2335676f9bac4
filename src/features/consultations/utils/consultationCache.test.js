import { QueryClient } from '@tanstack/react-query';

import {
  CONSULTATION_ID,
  createConsultation,
} from '../../../../test/consultationFixtures';
import {
  findListedConsultation,
  getConsultationListQueryKey,
  getConsultationQueryKey,
  storeConsultation,
} from './consultationCache';

const olderCopy = createConsultation({ status: 'confirmed', version: 3 });
const newerCopy = createConsultation({ status: 'cancelled', version: 4 });
const queryClient = new QueryClient();

afterEach(() => queryClient.clear());

it('ignores a copy that is older than the cached one', () => {
  storeConsultation(queryClient, newerCopy);
  storeConsultation(queryClient, olderCopy);

  expect(
    queryClient.getQueryData(getConsultationQueryKey(CONSULTATION_ID)),
  ).toEqual(newerCopy);
});

it('updates the row of a cached list', () => {
  queryClient.setQueryData(getConsultationListQueryKey({ group: 'upcoming' }), {
    pages: [{ results: [olderCopy], nextCursor: null }],
    pageParams: [null],
  });

  storeConsultation(queryClient, newerCopy);

  expect(findListedConsultation(queryClient, CONSULTATION_ID)).toEqual(
    newerCopy,
  );
});
