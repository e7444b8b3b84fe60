// The `Date` header has whole seconds and arrives late, so a small difference is noise.
const TOLERANCE_MS = 30_000;

/** The server's time. Expiry and countdowns use it, because a phone's clock can be wrong. */
export class ServerClock {
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  synchronize(dateHeader: string): void {
    const offsetMs = Date.parse(dateHeader) - Date.now();
    if (Math.abs(offsetMs - this.offsetMs) > TOLERANCE_MS) this.offsetMs = offsetMs;
  }
}
