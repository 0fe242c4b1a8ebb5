import { Socket } from 'node:net';

/**
 * pg corks its socket around each statement. This holds the cork until the end of the event-loop
 * turn, so that pipelined statements leave in one system call.
 */
export class CoalescingSocket extends Socket {
  override cork(): void {
    if (this.writableCorked === 0) {
      super.cork();
      setImmediate(() => this.uncork());
    }
    super.cork();
  }
}
