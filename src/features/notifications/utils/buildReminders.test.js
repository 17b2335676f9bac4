import { synchronizeServerClock } from '../../../api/serverClock';
import { buildReminders, MAX_SCHEDULED_REMINDER_COUNT } from './buildReminders';

const NOW = Date.parse('2027-02-01T07:00:00Z');
const MINUTE_MS = 60_000;

const translate = key => key;

function createConsultation(reminderDelayMinutes) {
  const at = new Date(NOW + reminderDelayMinutes * MINUTE_MS).toISOString();
  return { id: at, reminders: [{ kind: 'reminder_15_minutes', at }] };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  synchronizeServerClock(NOW);
});

afterEach(() => {
  jest.useRealTimers();
});

it('omits a cached reminder whose time has passed', () => {
  expect(buildReminders([createConsultation(-1)], translate)).toEqual([]);
});

it('compensates for a device clock that is 10 minutes slow', () => {
  synchronizeServerClock(NOW + 10 * MINUTE_MS);

  const [{ date }] = buildReminders([createConsultation(30)], translate);

  expect(date).toEqual(new Date(NOW + 20 * MINUTE_MS));
});

it('keeps the earliest reminders when there are too many', () => {
  const consultations = Array.from({ length: 70 }, (_, index) =>
    createConsultation(70 - index),
  );

  const reminders = buildReminders(consultations, translate);

  expect(reminders).toHaveLength(MAX_SCHEDULED_REMINDER_COUNT);
  expect(reminders.at(-1).date).toEqual(
    new Date(NOW + MAX_SCHEDULED_REMINDER_COUNT * MINUTE_MS),
  );
});
