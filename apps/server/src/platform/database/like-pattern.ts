/** Builds a LIKE pattern that matches `text` literally, anywhere in a value. */
export function buildContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
