export function createFakeCalendar() {
  return { openEventForm: jest.fn(async () => true) };
}
