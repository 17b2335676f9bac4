import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Appointment',
  notes: 'terazi://consultations/1',
  startDate: new Date('2027-02-04T11:30:00Z'),
  endDate: new Date('2027-02-04T12:00:00Z'),
};

function mockOperatingSystem(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it.each([
  ['android', 35],
  ['ios', '17.0'],
])(
  'opens the form without requesting permission on %s %s',
  async (name, version) => {
    mockOperatingSystem(name, version);

    await calendar.openEventForm(EVENT);

    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
  },
);

it('opens the form on iOS 16 once permission is granted', async () => {
  mockOperatingSystem('ios', '16.4');
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });

  await expect(calendar.openEventForm(EVENT)).resolves.toBe(true);
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
});

it('returns false on iOS 16 when permission is denied', async () => {
  mockOperatingSystem('ios', '16.4');
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(calendar.openEventForm(EVENT)).resolves.toBe(false);
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();
});
