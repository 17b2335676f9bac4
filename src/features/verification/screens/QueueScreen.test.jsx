import { screen, userEvent } from '@testing-library/react-native';

import { createLawyer } from '../../../../test/lawyerFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { LAWYER_ID } from '../../../../test/userFixtures';
import { QueueScreen } from './QueueScreen';

function renderQueue(results) {
  mockApi.onGet('/applications').reply(200, { results, nextCursor: null });
  return renderScreen(QueueScreen);
}

it('opens an application', async () => {
  const { navigations } = await renderQueue([
    createLawyer({ submittedAt: '2027-01-01T09:00:00Z' }),
  ]);

  await userEvent.press(
    await screen.findByRole('button', { name: /Elif Karaca/ }),
  );

  expect(navigations).toEqual([
    { name: 'ApplicationReview', params: { lawyerId: LAWYER_ID } },
  ]);
});

it('shows the empty state', async () => {
  await renderQueue([]);

  expect(await screen.findByText('No applications waiting')).toBeOnTheScreen();
});
