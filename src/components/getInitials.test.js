import { getInitials } from './getInitials';

it.each([
  ['Elif Karaca', 'EK'],
  ['Av. Dr. Elif Karaca', 'EK'],
  ['  ipek su  öz ', 'İÖ'],
  ['Avni', 'A'],
])('returns the initials of "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
