import { copyDayBlocks, findOverlappingBlock } from './blocks';

const createBlock = (weekday, start, end) => ({ weekday, start, end });

describe('findOverlappingBlock', () => {
  const nightBlock = createBlock(0, '22:30', '02:00');

  it.each([
    ['22:00', '23:00'],
    ['23:00', '00:00'],
    ['09:00', '09:00'],
  ])(
    'finds an overlap of %s–%s with a block that crosses midnight',
    (start, end) => {
      expect(
        findOverlappingBlock([nightBlock], createBlock(0, start, end)),
      ).toBe(nightBlock);
    },
  );

  it.each([
    ['20:00', '22:30'],
    ['00:30', '01:30'],
  ])('accepts %s–%s on the same weekday', (start, end) => {
    expect(
      findOverlappingBlock([nightBlock], createBlock(0, start, end)),
    ).toBeUndefined();
  });
});

describe('copyDayBlocks', () => {
  it('replaces the hours of the target weekdays only', () => {
    const monday = createBlock(0, '09:00', '12:00');
    const tuesday = createBlock(1, '14:00', '15:00');
    const saturday = createBlock(5, '10:00', '11:00');

    expect(copyDayBlocks([monday, tuesday, saturday], 0, [1])).toEqual([
      monday,
      saturday,
      createBlock(1, '09:00', '12:00'),
    ]);
  });
});
