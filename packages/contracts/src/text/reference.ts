/** Shortens a record's id to a reference that a customer can read out. */
export function formatReference(id: string): string {
  return id.slice(-8).toUpperCase();
}
