export { ACCOUNT_NAMES, ENTRY_KIND_NAMES } from './names';
export type { Period } from './period';
export {
  booksEndpoints,
  type DayFigures,
  type LedgerCheck,
  type LedgerDifference,
  type PartnerPosition,
  SETTLED_ACCOUNTS,
  type Settlement,
  SETTLEMENT_DIRECTIONS,
} from './reports';
export {
  MAX_PRINTED_LINES,
  STATEMENT_LABELS,
  statementEndpoints,
  type StatementLine,
  type StatementQuery,
  statementRefusals,
} from './statement';
