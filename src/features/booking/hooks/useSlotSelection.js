import { useMemo, useState } from 'react';

import { groupStartsByDate } from '../utils/slotGroups';

/**
 * Holds the date and the time chosen among `starts`. A choice that a refetch removes is dropped: the
 * date falls back to the first available one, and the time to null.
 */
export function useSlotSelection(starts) {
  const startsByDate = useMemo(() => groupStartsByDate(starts), [starts]);
  const [choice, setChoice] = useState({ date: null, start: null });
  const availableDates = [...startsByDate.keys()];
  const selectedDate = startsByDate.has(choice.date)
    ? choice.date
    : availableDates[0];
  const startsOfDate = startsByDate.get(selectedDate) ?? [];

  return {
    availableDates,
    selectedDate,
    startsOfDate,
    selectedStart: startsOfDate.includes(choice.start) ? choice.start : null,
    selectDate: date => setChoice({ date, start: null }),
    selectStart: start => setChoice({ date: selectedDate, start }),
  };
}
