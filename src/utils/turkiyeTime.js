// Europe/Istanbul has been UTC+3 all year since 2016. The fixed offset avoids
// the Intl.DateTimeFormat polyfill that time zone libraries need on Hermes.
const TURKIYE_UTC_OFFSET_MINUTES = 180;
const MINUTE_MS = 60_000;

function formatTurkiyeIsoString(instant) {
  const epochMs = new Date(instant).getTime();
  return new Date(
    epochMs + TURKIYE_UTC_OFFSET_MINUTES * MINUTE_MS,
  ).toISOString();
}

/** Returns the date in Türkiye at `instant`: "2027-02-04". */
export function getTurkiyeDate(instant) {
  return formatTurkiyeIsoString(instant).slice(0, 10);
}

/** Returns the time in Türkiye at `instant`: "14:30". */
export function getTurkiyeTime(instant) {
  return formatTurkiyeIsoString(instant).slice(11, 16);
}

/** Whether the device and Türkiye have the same UTC offset at `instant`. */
export function isDeviceOnTurkiyeTime(instant) {
  return -new Date(instant).getTimezoneOffset() === TURKIYE_UTC_OFFSET_MINUTES;
}
