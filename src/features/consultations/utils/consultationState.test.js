import { listTimelineEvents } from './consultationState';

it('names a request that follows a confirmation a reschedule', () => {
  const timeline = [
    'pending_confirmation',
    'confirmed',
    'pending_confirmation',
  ].map(status => ({ status }));

  const names = listTimelineEvents({ timeline }).map(event => event.name);

  expect(names).toEqual(['pending_confirmation', 'confirmed', 'rescheduled']);
});
