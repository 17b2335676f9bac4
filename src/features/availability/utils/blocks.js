// A block is `{ weekday, start, end }`: weekday 0 is Monday, and times are "HH:mm" in Türkiye.

const SLOTS_PER_DAY = 48;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const WORKDAYS = [0, 1, 2, 3, 4];
export const SLOT_TIMES = Array.from(
  { length: SLOTS_PER_DAY },
  (_, index) =>
    `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
);

const SUGGESTED_HOURS = [
  { start: '09:00', end: '12:00' },
  { start: '13:30', end: '18:00' },
  { start: '19:00', end: '21:00' },
];

export const formatHours = ({ start, end }) => `${start}–${end}`;
export const endsOnNextDay = ({ start, end }) => end <= start;

function getSlotIndexRange(block) {
  const dayOffset = endsOnNextDay(block) ? SLOTS_PER_DAY : 0;
  return [
    SLOT_TIMES.indexOf(block.start),
    SLOT_TIMES.indexOf(block.end) + dayOffset,
  ];
}

export function listDayBlocks(blocks, weekday) {
  return blocks
    .filter(block => block.weekday === weekday)
    .sort((a, b) => a.start.localeCompare(b.start));
}

/** Returns the first of `blocks` on the same weekday as `block` that shares a slot with it. */
export function findOverlappingBlock(blocks, block) {
  const [startIndex, endIndex] = getSlotIndexRange(block);
  return listDayBlocks(blocks, block.weekday).find(otherBlock => {
    const [otherStartIndex, otherEndIndex] = getSlotIndexRange(otherBlock);
    return startIndex < otherEndIndex && otherStartIndex < endIndex;
  });
}

/** Returns the initial values of a new block: common office hours that `weekday` does not have yet. */
export function suggestBlock(blocks, weekday) {
  const candidates = SUGGESTED_HOURS.map(hours => ({ weekday, ...hours }));
  return (
    candidates.find(block => !findOverlappingBlock(blocks, block)) ??
    candidates[0]
  );
}

/** Returns `blocks` with the hours of each of `targetWeekdays` replaced by those of `sourceWeekday`. */
export function copyDayBlocks(blocks, sourceWeekday, targetWeekdays) {
  const sourceBlocks = listDayBlocks(blocks, sourceWeekday);
  return [
    ...blocks.filter(block => !targetWeekdays.includes(block.weekday)),
    ...targetWeekdays.flatMap(weekday =>
      sourceBlocks.map(block => ({ ...block, weekday })),
    ),
  ];
}
