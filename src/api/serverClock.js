let clockOffsetMs = 0;

/** Records the difference between the server's clock and the device's. */
export function synchronizeServerClock(serverTimeMs) {
  clockOffsetMs = serverTimeMs - Date.now();
}

/** Returns the server's current time in epoch milliseconds. */
export function getServerNow() {
  return Date.now() + clockOffsetMs;
}
