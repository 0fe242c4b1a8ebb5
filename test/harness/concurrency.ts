/** Starts `count` calls at once and returns their promises. */
export function runConcurrently(count, startCall) {
  return Array.from({ length: count }, (_, index) => startCall(index));
}

/** Counts settled calls by outcome, such as `{ ok: 9, insufficient_balance: 91 }`. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome =
      result.status === 'fulfilled' ? 'ok' : (result.reason.code ?? result.reason.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
