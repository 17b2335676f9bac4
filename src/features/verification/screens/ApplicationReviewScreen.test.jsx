import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createLawyer } from '../../../../test/lawyerFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { LAWYER_ID } from '../../../../test/userFixtures';
import { ApplicationReviewScreen } from './ApplicationReviewScreen';
import { VerificationFileScreen } from './VerificationFileScreen';

const APPLICATION_PATH = `/applications/${LAWYER_ID}`;

const getButton = name => screen.getByRole('button', { name });
const listDecisionRequests = () =>
  mockApi.history.post.map(({ url, data }) => [url, JSON.parse(data)]);

function mockApplication(overrides) {
  const application = createLawyer({
    version: 4,
    verification: 'submitted',
    registryNo: '12345',
    submittedAt: '2027-01-01T09:00:00Z',
    files: [
      { id: 'file-1', kind: 'id_card' },
      { id: 'file-2', kind: 'bar_card' },
    ],
    decisions: [],
    ...overrides,
  });
  mockApi.onGet(APPLICATION_PATH).reply(200, application);
}

async function renderReview(overrides) {
  mockApplication(overrides);
  mockApi.onGet(/verification-files/).reply(200, new ArrayBuffer(3));
  mockApi.onPost().reply(200, {});
  const result = await renderScreen(ApplicationReviewScreen, {
    params: { lawyerId: LAWYER_ID },
    screens: { VerificationFile: VerificationFileScreen },
  });
  await screen.findByText('Av. Elif Karaca');
  return result;
}

async function receiveNewVersion(queryClient) {
  mockApplication({ version: 5 });
  await act(() => queryClient.refetchQueries({ queryKey: ['verifier'] }));
}

it('disables Approve until the register is checked', async () => {
  await renderReview();

  expect(getButton('Approve')).toBeDisabled();
});

it('clears the checkbox when the application changes', async () => {
  const { queryClient } = await renderReview();
  await userEvent.press(screen.getByRole('checkbox'));

  await receiveNewVersion(queryClient);

  await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
});

it('approves the version that was reviewed, even if a newer one has loaded', async () => {
  const { queryClient } = await renderReview();
  await userEvent.press(screen.getByRole('checkbox'));
  await userEvent.press(getButton('Approve'));

  await receiveNewVersion(queryClient);
  await userEvent.press(getButton('Approve application'));

  expect(listDecisionRequests()).toEqual([
    [`${APPLICATION_PATH}/approve`, { version: 4 }],
  ]);
});

it('requires a reason to reject', async () => {
  await renderReview();

  await userEvent.press(getButton('Reject'));

  expect(getButton('Reject application')).toBeDisabled();
});

it('revokes a verification with the typed reason', async () => {
  await renderReview({ verification: 'verified', isRevocable: true });

  await userEvent.press(getButton('Revoke verification'));
  await userEvent.paste(screen.getByLabelText(/^Reason/), 'Left the bar');
  await userEvent.press(getButton('Revoke and cancel bookings'));

  expect(listDecisionRequests()).toMatchObject([
    [`${APPLICATION_PATH}/revoke`, { reason: 'Left the bar' }],
  ]);
});

it('disables Revoke offline', async () => {
  await renderReview({ verification: 'verified', isRevocable: true });

  await act(() => onlineManager.setOnline(false));

  expect(getButton('Revoke verification')).toBeDisabled();
});

it('opens a document without a second logged request', async () => {
  await renderReview();

  await userEvent.press(getButton(/Bar card/));

  expect(
    await screen.findByText('Pinch or double-tap to zoom'),
  ).toBeOnTheScreen();
  expect(
    mockApi.history.get.filter(({ url }) => url.endsWith('file-2')),
  ).toHaveLength(1);
});
