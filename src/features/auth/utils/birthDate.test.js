import { isUnderAge, maskBirthDateInput, parseBirthDate } from './birthDate';

it.each([
  ['17', '17'],
  ['170', '17.0'],
  ['17.051', '17.05.1'],
  ['17051990', '17.05.1990'],
  ['17/05/1990', '17.05.1990'],
  [' 1.5.1990 ', '1.5.1990'],
  ['1990-05-17', '17.05.1990'],
  ['17.05.19901', '17.05.1990'],
])('masks %j as %j', (text, expected) => {
  expect(maskBirthDateInput(text)).toBe(expected);
});

it('parses day, month and year as a local date', () => {
  expect(parseBirthDate('10.01.2009')).toEqual(new Date(2009, 0, 10));
});

it.each(['', '17.05', '17.05.90', '31.02.1990', '05.17.1990', '17.05.1890'])(
  'rejects %j',
  text => {
    expect(parseBirthDate(text)).toBeNull();
  },
);

it.each([
  ['09.01.2009', false],
  ['10.01.2009', true],
])('counts the age of %s on the date in Türkiye', (text, expected) => {
  const now = Date.parse('2027-01-09T00:30:00+03:00');

  expect(isUnderAge(parseBirthDate(text), now)).toBe(expected);
});
