import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createLawyer } from '../../../../test/lawyerFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { LAWYER_ID } from '../../../../test/userFixtures';
import { LawyerProfileScreen } from './LawyerProfileScreen';

const params = { lawyerId: LAWYER_ID, area: 'family' };
const getButton = name => screen.getByRole('button', { name });

async function renderProfile(overrides) {
  mockApi.onGet(`/lawyers/${LAWYER_ID}`).reply(200, createLawyer(overrides));
  mockApi.onGet(`/lawyers/${LAWYER_ID}/slots`).reply(200, []);
  const result = await renderScreen(LawyerProfileScreen, { params });
  await screen.findByText(/no free time/);
  return result;
}

it('opens booking with the area of the list', async () => {
  const { navigations } = await renderProfile();

  await userEvent.press(getButton('Book'));

  expect(navigations).toEqual([{ name: 'BookSlot', params }]);
});

it('enables "Call now" only once the lawyer is online', async () => {
  const { socket } = await renderProfile();
  expect(getButton('Call now')).toBeDisabled();

  await act(() =>
    socket.emit('presence', { lawyerId: LAWYER_ID, online: true }),
  );

  await waitFor(() => expect(getButton('Call now')).toBeEnabled());
});

it('disables "Call now" when the lawyer offers no call type', async () => {
  await renderProfile({
    online: true,
    fees: { video: null, voice: null, message: 80_000 },
  });

  expect(getButton('Call now')).toBeDisabled();
});

it('says that a lawyer who answers 404 is not listed', async () => {
  mockApi
    .onGet(`/lawyers/${LAWYER_ID}`)
    .reply(404, createErrorBody('not_found'));

  await renderScreen(LawyerProfileScreen, { params });

  expect(
    await screen.findByText('This lawyer is not listed'),
  ).toBeOnTheScreen();
});
