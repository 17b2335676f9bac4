import { act, screen, userEvent } from '@testing-library/react-native';

import {
  CONSULTATION_ID,
  CONSULTATION_PATH,
  createConsultation,
  mockConsultationLists,
} from '../../../../test/consultationFixtures';
import {
  getLastPatchBody,
  mockAvailability,
  mockLawyerProfile,
} from '../../../../test/lawyerFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser, LAWYER_ID } from '../../../../test/userFixtures';
import { DashboardScreen } from './DashboardScreen';

const request = createConsultation({
  status: 'pending_confirmation',
  actions: ['confirm', 'decline'],
});

function renderDashboard({ profile, availability, consultations = {} } = {}) {
  mockLawyerProfile(profile);
  mockAvailability(availability);
  mockConsultationLists(consultations);
  return renderScreen(DashboardScreen, {
    user: createUser({ id: LAWYER_ID, role: 'lawyer' }),
  });
}

it('shows a request with the client name and its time left', async () => {
  await renderDashboard({ consultations: { requests: [request] } });

  expect(
    await screen.findByRole('button', { name: /Deniz Arslan.*23 h left/ }),
  ).toBeOnTheScreen();
});

it('confirms a request on Accept', async () => {
  mockApi
    .onPost(`${CONSULTATION_PATH}/confirm`)
    .reply(200, createConsultation());
  await renderDashboard({ consultations: { requests: [request] } });

  await userEvent.press(await screen.findByRole('button', { name: 'Accept' }));

  expect(mockApi.history.post.map(({ url }) => url)).toEqual([
    `${CONSULTATION_PATH}/confirm`,
  ]);
});

it("opens a consultation from today's schedule", async () => {
  const { navigations } = await renderDashboard({
    consultations: { today: [createConsultation()] },
  });

  await userEvent.press(await screen.findByRole('button', { name: /14:30/ }));

  expect(navigations).toEqual([
    { name: 'ConsultationDetail', params: { consultationId: CONSULTATION_ID } },
  ]);
});

it('saves the online toggle', async () => {
  await renderDashboard();

  await userEvent.press(await screen.findByRole('switch'));

  expect(getLastPatchBody()).toEqual({ online: true });
});

it('counts the setup steps that are done', async () => {
  await renderDashboard({
    profile: { verification: 'submitted' },
    availability: { blocks: [] },
  });

  expect(await screen.findByText('2 of 4 done')).toBeOnTheScreen();
});

it('replaces the checklist with the toggle when the approval arrives', async () => {
  const { socket } = await renderDashboard({
    profile: { verification: 'submitted' },
  });
  await screen.findByText('3 of 4 done');
  mockLawyerProfile({ verification: 'verified' });

  await act(() => socket.emit('notification.created', {}));

  expect(await screen.findByRole('switch')).toBeOnTheScreen();
  expect(screen.queryByText(/of 4 done/)).toBeNull();
});
