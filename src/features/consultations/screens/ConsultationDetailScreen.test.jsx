import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import {
  CONSULTATION_ID,
  CONSULTATION_PATH,
  createConsultation,
  mockConsultation,
} from '../../../../test/consultationFixtures';
import { EncryptionWrapper } from '../../../../test/encryptionFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser, LAWYER_ID } from '../../../../test/userFixtures';
import { MessagingProvider } from '../../messaging';
import { ConsultationSync } from '../components/ConsultationSync';
import { ConsultationDetailScreen } from './ConsultationDetailScreen';

jest.mock('expo-linking', () => ({ createURL: path => `terazi://${path}` }));

function Providers({ children }) {
  return (
    <EncryptionWrapper>
      <MessagingProvider>
        <ConsultationSync />
        {children}
      </MessagingProvider>
    </EncryptionWrapper>
  );
}

function renderDetail(fields, role = 'client') {
  mockConsultation(fields);
  return renderScreen(ConsultationDetailScreen, {
    params: { consultationId: CONSULTATION_ID },
    user: createUser({ role }),
    wrapper: Providers,
  });
}

async function renderDetailsTab(fields) {
  const view = await renderDetail(fields);
  await userEvent.press(await screen.findByRole('tab', { name: 'Details' }));
  return view;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('status', () => {
  it('opens a confirmed consultation on its messages', async () => {
    await renderDetail({ status: 'confirmed' });

    expect(await screen.findByRole('tab', { name: 'Messages' })).toBeSelected();
  });

  it('applies a consultation.status event', async () => {
    const { socket } = await renderDetail({ status: 'pending_confirmation' });
    await screen.findByRole('heading', { name: 'Pending confirmation' });

    await act(() =>
      socket.emit(
        'consultation.status',
        createConsultation({ status: 'confirmed' }),
      ),
    );

    expect(
      await screen.findByRole('heading', { name: 'Confirmed' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['client', 'The lawyer did not answer in time.'],
    ['lawyer', 'The request expired before you answered.'],
  ])(
    'tells the %s why it ended and that nothing was charged',
    async (role, expectedText) => {
      await renderDetail({ status: 'expired' }, role);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByText('Not charged')).toBeOnTheScreen();
    },
  );
});

describe('joining', () => {
  it('is disabled before the join window', async () => {
    await renderDetail({ status: 'confirmed' });

    expect(
      await screen.findByRole('button', { name: 'Join call' }),
    ).toBeDisabled();
  });

  it('states the start of the join window on the Messages tab', async () => {
    await renderDetail({ status: 'confirmed' });

    expect(
      await screen.findByText('Join opens 10 min before the start.'),
    ).toBeOnTheScreen();
  });

  it('is enabled by the refetch at staleAt', async () => {
    await renderDetailsTab({
      staleAt: new Date(Date.now() + 500).toISOString(),
    });

    mockConsultation({ actions: ['join'] });

    expect(
      await screen.findByRole('button', { name: 'Join call', disabled: false }),
    ).toBeOnTheScreen();
  });
});

describe('cancellation', () => {
  it('states that it is free', async () => {
    await renderDetailsTab({ cancellationCostKurus: 0 });

    await pressButton(/Cancel consultation/);

    expect(
      screen.getByText(/You pay nothing. The reserved 1,500 TRY is released/),
    ).toBeOnTheScreen();
  });

  it('sends the cost that the client confirmed', async () => {
    mockApi
      .onPost(`${CONSULTATION_PATH}/cancel`, { costKurus: 150_000 })
      .reply(200, createConsultation({ status: 'cancelled' }));
    await renderDetailsTab({ cancellationCostKurus: 150_000 });

    await pressButton(/Cancel consultation/);
    await pressButton('Cancel and pay 1,500 TRY');

    expect(
      await screen.findByRole('heading', { name: 'Cancelled' }),
    ).toBeOnTheScreen();
  });

  it('asks again when the cost has changed', async () => {
    mockApi
      .onPost(`${CONSULTATION_PATH}/cancel`)
      .reply(409, createErrorBody('cancellation_cost_changed'));
    await renderDetailsTab({ cancellationCostKurus: 0 });
    await pressButton(/Cancel consultation/);
    mockConsultation({ cancellationCostKurus: 150_000 });

    await pressButton('Yes, cancel it');

    expect(
      await screen.findByRole('button', { name: 'Cancel and pay 1,500 TRY' }),
    ).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    await renderDetailsTab({ status: 'confirmed' });

    await act(() => onlineManager.setOnline(false));

    expect(
      screen.getByRole('button', { name: /Cancel consultation/ }),
    ).toBeDisabled();
    expect(
      screen.getByText('This needs an internet connection.'),
    ).toBeOnTheScreen();
  });
});

describe('a request', () => {
  const request = {
    status: 'pending_confirmation',
    actions: ['confirm', 'decline'],
  };

  it('is accepted with one press', async () => {
    mockApi
      .onPost(`${CONSULTATION_PATH}/confirm`)
      .reply(200, createConsultation({ status: 'confirmed' }));
    await renderDetail(request, 'lawyer');

    await pressButton('Accept');

    expect(
      await screen.findByRole('heading', { name: 'Confirmed' }),
    ).toBeOnTheScreen();
  });

  it('is declined after a confirmation', async () => {
    mockApi
      .onPost(`${CONSULTATION_PATH}/decline`)
      .reply(200, createConsultation({ status: 'declined' }));
    await renderDetail(request, 'lawyer');

    await pressButton('Decline');
    await pressButton('Decline request');

    expect(
      await screen.findByText('You declined this request.'),
    ).toBeOnTheScreen();
  });
});

it('shows the fee as paid after the client ends the consultation', async () => {
  mockApi
    .onPost(`${CONSULTATION_PATH}/complete`)
    .reply(200, createConsultation({ status: 'completed' }));
  await renderDetailsTab({ status: 'in_progress' });

  await pressButton('End consultation');
  await pressButton('Yes, end it');

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

it('adds a calendar event that names no person or area', async () => {
  const { platform } = await renderDetailsTab({
    start: '2027-02-04T11:30:00Z',
  });

  await pressButton(/Add to calendar/);

  expect(platform.calendar.openEventForm).toHaveBeenCalledWith({
    title: 'Appointment',
    notes: `terazi://consultations/${CONSULTATION_ID}`,
    startDate: new Date('2027-02-04T11:30:00Z'),
    endDate: new Date('2027-02-04T12:00:00Z'),
  });
});

it('explains a denied calendar permission', async () => {
  const { platform } = await renderDetailsTab({ status: 'confirmed' });
  platform.calendar.openEventForm.mockResolvedValue(false);

  await pressButton(/Add to calendar/);

  expect(
    await screen.findByText(/no access to your calendar/),
  ).toBeOnTheScreen();
});

it('books again with the same lawyer, area and type', async () => {
  const { navigations } = await renderDetailsTab({
    status: 'completed',
    type: 'voice',
  });

  await pressButton('Book again');

  expect(navigations).toEqual([
    {
      name: 'BookSlot',
      params: { lawyerId: LAWYER_ID, area: 'tenancy', type: 'voice' },
    },
  ]);
});

it('offers the other lawyers of the area after a decline', async () => {
  const { navigations } = await renderDetail({ status: 'declined' });

  await pressButton('See other lawyers');

  expect(navigations).toEqual([
    {
      name: 'Tabs',
      params: { screen: 'Lawyers', params: { area: 'tenancy' } },
    },
  ]);
});

it('does not offer to book a lawyer whose verification was revoked', async () => {
  await renderDetail({
    status: 'cancelled',
    endReason: 'verification_revoked',
  });

  await screen.findByRole('button', { name: 'See other lawyers' });

  expect(screen.queryByRole('button', { name: 'Book again' })).toBeNull();
});
