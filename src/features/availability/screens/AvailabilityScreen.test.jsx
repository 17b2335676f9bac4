import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  getLastPatchBody,
  mockAvailability,
  mockLawyerProfile,
} from '../../../../test/lawyerFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { AvailabilityScreen } from './AvailabilityScreen';

jest.mock('../../../api/serverClock', () => ({
  getServerNow: () => Date.parse('2027-02-01T03:00:00Z'),
}));

const pressControl = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));

function renderSection(section, options) {
  mockLawyerProfile();
  mockAvailability();
  return renderScreen(AvailabilityScreen, { params: { section }, ...options });
}

describe('weekly hours', () => {
  it('adds a second block to a day', async () => {
    await renderSection('hours');

    await pressControl('button', 'Add hours on Monday');
    await pressControl('button', 'Save');

    expect(getLastPatchBody().blocks).toEqual([
      { weekday: 0, start: '09:00', end: '10:00' },
      { weekday: 0, start: '13:30', end: '18:00' },
    ]);
  });

  it('removes a block', async () => {
    await renderSection('hours');

    await pressControl('button', 'Monday 09:00–10:00, edit');
    await pressControl('button', 'Remove these hours');

    expect(getLastPatchBody()).toEqual({ blocks: [] });
  });

  it('copies Monday to the workdays', async () => {
    await renderSection('hours');

    await pressControl('button', 'Copy a day’s hours');
    await pressControl('button', 'Copy hours');

    expect(getLastPatchBody().blocks.map(block => block.weekday)).toEqual([
      0, 1, 2, 3, 4,
    ]);
  });

  it('reverts a change that the server did not save', async () => {
    await renderSection('hours');
    mockApi.onPatch('/me/availability').networkError();

    await pressControl('button', 'Add hours on Monday');
    await pressControl('button', 'Save');

    await screen.findByText(/cannot be reached/);
    await waitFor(() => expect(screen.queryByText('13:30–18:00')).toBeNull());
  });
});

describe('days off', () => {
  it('takes a whole day off', async () => {
    await renderSection('daysOff');

    await pressControl('checkbox', 'Monday 8 February');
    await pressControl('switch', 'Whole day off');

    expect(getLastPatchBody()).toEqual({ exceptionDates: ['2027-02-08'] });
  });

  it('closes single slots, given in Türkiye time', async () => {
    await renderSection('daysOff');

    await pressControl('checkbox', 'Monday 8 February');
    await pressControl('checkbox', 'Close 09:00');
    await pressControl('checkbox', 'Close 09:30');

    expect(getLastPatchBody()).toEqual({
      closedSlots: ['2027-02-08T06:00:00Z', '2027-02-08T06:30:00Z'],
    });
  });
});

describe('fees', () => {
  it('saves fees in kuruş, and an empty one as not offered', async () => {
    await renderSection('fees');

    await userEvent.paste(
      await screen.findByLabelText('Video call'),
      '2,500.50',
    );
    await userEvent.clear(screen.getByLabelText('Voice call'));
    await pressControl('button', 'Save fees');

    expect(getLastPatchBody().fees).toEqual({
      video: 250_050,
      voice: null,
      message: 80_000,
    });
  });

  it('saves the late cancellation setting', async () => {
    await renderSection('fees');

    await pressControl('radio', /No refund/);
    await pressControl('button', 'Save fees');

    expect(getLastPatchBody().lateCancellationPolicy).toBe('no_refund');
  });

  it('keeps an unsaved fee across a change of section', async () => {
    await renderSection('fees');
    await userEvent.paste(await screen.findByLabelText('Video call'), '2500');

    await pressControl('tab', 'Weekly hours');
    await pressControl('tab', 'Fees');

    expect(screen.getByLabelText('Video call')).toHaveDisplayValue('2500');
  });
});
