import { createContext } from 'react';

/** Carries the props of `Calendar` to its header and days, which react-native-calendars instantiates. */
export const CalendarContext = createContext(null);
