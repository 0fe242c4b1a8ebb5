import type { Clock } from '@qamariya/server/platform';

/** A clock that runs at normal speed from an adjustable offset. */
export class MovableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advance(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }

  /** Runs `action` with the clock set back by `ageMs`, to give sample data a history. */
  async runInPast<Result>(ageMs: number, action: () => Promise<Result>): Promise<Result> {
    this.advance(-ageMs);
    try {
      return await action();
    } finally {
      this.advance(ageMs);
    }
  }
}
