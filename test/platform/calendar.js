export function createFakeCalendar() {}
