import type { Clock } from '../../src/adapters/clock.js';

/** Runs `offsetMs` ahead of `baseClock`. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  constructor(private readonly baseClock: Clock) {}

  now(): Date {
    return new Date(this.baseClock.now().getTime() + this.offsetMs);
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
