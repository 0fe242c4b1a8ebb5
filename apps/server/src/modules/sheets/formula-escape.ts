/** A leading character that makes a spreadsheet evaluate the cell, after any escape prefix. */
const FORMULA_START = /^'*\s*[=+\-@＝＋－＠]/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Reverses `escapeFormula`, so that an exported file imports unchanged. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
