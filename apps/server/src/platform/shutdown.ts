import { setTimeout } from 'node:timers/promises';

import type { Logger } from './logger';

const SHUTDOWN_STEP_TIMEOUT_MS = 25_000;

export interface ShutdownOptions {
  logger: Logger;
  timeoutMs?: number;
}

/** Returns whether `step` finished in time. A step that stalls is logged under `stepName`. */
export async function waitForShutdownStep(
  stepName: string,
  step: Promise<unknown>,
  { logger, timeoutMs = SHUTDOWN_STEP_TIMEOUT_MS }: ShutdownOptions
): Promise<boolean> {
  const hasFinished = await Promise.race([
    step.then(() => true),
    setTimeout(timeoutMs, false, { ref: false }),
  ]);
  if (!hasFinished) logger.error({ step: stepName, timeoutMs }, 'Shutdown step timed out');
  return hasFinished;
}
