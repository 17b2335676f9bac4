import { synchronizeServerClock } from '../api/serverClock';
import { createFormatters } from './formatters';
import { i18n } from './index';

const english = createFormatters('en', i18n.getFixedT('en', 'domain'));
const turkish = createFormatters('tr', i18n.getFixedT('tr', 'domain'));

beforeEach(() => {
  synchronizeServerClock(Date.parse('2027-02-01T10:00:00+03:00'));
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('formatDayAndTime', () => {
  it.each([
    ['2027-02-01T14:30:00+03:00', 'Today at 14:30', 'Bugün 14:30'],
    ['2027-02-02T00:00:00+03:00', 'Tomorrow at 00:00', 'Yarın 00:00'],
    ['2027-01-31T23:59:00+03:00', 'Yesterday at 23:59', 'Dün 23:59'],
    ['2027-02-04T09:00:00+03:00', 'Thu 4 Feb at 09:00', '4 Şub Per 09:00'],
    ['2026-12-04T09:00:00+03:00', '4 Dec 2026 at 09:00', '4 Ara 2026 09:00'],
  ])(
    'names %s relative to the server clock',
    (instant, expectedEnglish, expectedTurkish) => {
      expect(english.formatDayAndTime(instant)).toBe(expectedEnglish);
      expect(turkish.formatDayAndTime(instant)).toBe(expectedTurkish);
    },
  );
});

describe('formatTurkiyeTime', () => {
  it('returns null on a device in Türkiye', () => {
    expect(english.formatTurkiyeTime('2027-02-01T21:30:00Z')).toBeNull();
  });

  it('returns the time in Türkiye on a device in Germany', () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);

    expect(english.formatTurkiyeTime('2027-02-01T21:30:00Z')).toBe(
      '00:30 Türkiye time',
    );
  });
});

describe('formatZonedDateTime', () => {
  it('returns one time on a device in Türkiye', () => {
    expect(english.formatZonedDateTime('2027-02-04T11:30:00Z')).toBe(
      'Thu 4 Feb, 14:30',
    );
  });

  it('appends the time in Türkiye on a device in Germany', () => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);

    expect(english.formatZonedDateTime('2027-02-04T11:30:00Z')).toMatch(
      /^Thu 4 Feb, \d\d:30 \(14:30 Türkiye time\)$/,
    );
  });
});

describe('formatCountdown', () => {
  it.each([
    [582_000, '9:42'],
    [1, '0:01'],
    [-5000, '0:00'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(english.formatCountdown(durationMs)).toBe(expected);
  });
});
