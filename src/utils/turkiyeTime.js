import { TZDate } from '@date-fns/tz';

// Europe/Istanbul has had no daylight saving time since 2016. @date-fns/tz
// resolves a fixed offset without the Intl features that Hermes lacks.
const TURKIYE_UTC_OFFSET = '+03:00';

/** Returns `instant` as a date whose calendar fields are Türkiye's. */
export function convertToTurkiyeTime(instant) {
  return new TZDate(new Date(instant).getTime(), TURKIYE_UTC_OFFSET);
}

/** Whether the device and Türkiye have the same UTC offset at `instant`. */
export function isDeviceOnTurkiyeTime(instant) {
  return (
    new Date(instant).getTimezoneOffset() ===
    convertToTurkiyeTime(instant).getTimezoneOffset()
  );
}
