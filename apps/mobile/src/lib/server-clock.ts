let offsetMs = 0;

/** Records the difference between the device's clock and an `X-Server-Time` header. */
export function synchronizeClock(serverTime: string) {
  offsetMs = Date.parse(serverTime) - Date.now();
}

/** The server's current time. Deadlines are compared with it, since the device's clock may be wrong. */
export function getServerTimeMs() {
  return Date.now() + offsetMs;
}
