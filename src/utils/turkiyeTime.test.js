import { getTurkiyeDate, getTurkiyeTime } from './turkiyeTime';

describe('Türkiye time', () => {
  it('changes the date at 21:00 UTC', () => {
    expect(getTurkiyeDate('2027-01-08T20:59:59Z')).toBe('2027-01-08');
    expect(getTurkiyeDate('2027-01-08T21:00:00Z')).toBe('2027-01-09');
  });

  it('has the same offset in winter and summer', () => {
    expect(getTurkiyeTime('2027-01-15T11:30:00Z')).toBe('14:30');
    expect(getTurkiyeTime('2027-07-15T11:30:00Z')).toBe('14:30');
  });
});
