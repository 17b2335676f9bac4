import { screen, userEvent } from '@testing-library/react-native';

import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { DecisionsScreen } from './DecisionsScreen';

const DECISION = {
  id: 'decision-1',
  displayName: 'Can Aydın',
  barAssociation: 'İzmir Barosu',
  registryNo: '12345',
  outcome: 'rejected',
  reason: 'Blurred photo',
  createdAt: '2027-01-01T09:00:00Z',
};

beforeEach(async () => {
  mockApi
    .onGet('/verification-decisions')
    .reply(({ params }) => [
      200,
      { results: params.search ? [] : [DECISION], nextCursor: null },
    ]);
  await renderScreen(DecisionsScreen);
});

it('shows the outcome and the reason', async () => {
  expect(
    await screen.findByRole('button', {
      name: /Can Aydın.*Rejected.*Blurred photo/,
    }),
  ).toBeOnTheScreen();
});

it('searches on the server', async () => {
  await userEvent.paste(
    screen.getByLabelText('Name or registry number'),
    'karaca',
  );

  expect(
    await screen.findByText('Nothing matches your search'),
  ).toBeOnTheScreen();
});
