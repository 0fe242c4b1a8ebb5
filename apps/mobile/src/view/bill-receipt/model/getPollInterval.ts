const POLL_INTERVAL_MS = 5000;

export function getPollInterval(payment: { status: string } | undefined): number | false {
  return payment?.status === 'pending' && POLL_INTERVAL_MS;
}
