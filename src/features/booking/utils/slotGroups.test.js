import {
  groupStartsByDate,
  groupStartsByPeriod,
  listSelectableStarts,
} from './slotGroups';

it('assigns a start after local midnight to the next date', () => {
  const groups = groupStartsByDate([
    '2027-02-01T20:30:00Z',
    '2027-02-01T21:30:00Z',
  ]);

  expect([...groups.keys()]).toEqual(['2027-02-01', '2027-02-02']);
});

it.each([
  ['05:30', 'night'],
  ['06:00', 'morning'],
  ['12:00', 'afternoon'],
  ['23:30', 'evening'],
])('assigns %s to the %s', (time, expectedPeriod) => {
  expect([
    ...groupStartsByPeriod([`2027-02-01T${time}:00+03:00`]).keys(),
  ]).toEqual([expectedPeriod]);
});

it('lists the held start in order among the open ones', () => {
  const starts = listSelectableStarts([{ start: '2027-02-01T12:00:00Z' }], {
    start: '2027-02-01T11:00:00Z',
  });

  expect(starts).toEqual([
    '2027-02-01T11:00:00.000Z',
    '2027-02-01T12:00:00.000Z',
  ]);
});

it('lists the held start once when stale slots still contain it', () => {
  expect(
    listSelectableStarts([{ start: '2027-02-01T11:00:00+00:00' }], {
      start: '2027-02-01T11:00:00Z',
    }),
  ).toHaveLength(1);
});
