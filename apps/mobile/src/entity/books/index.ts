export { useBooksMessages } from './model/messages';
export { getPresetPeriod } from './model/periods';
export { type Figure, FiguresCard } from './ui/FiguresCard';
export { LedgerCheckRow } from './ui/LedgerCheckRow';
export { PartnerBalances } from './ui/PartnerBalances';
export { PeriodField } from './ui/PeriodField';
export { ReportDateField } from './ui/ReportDateField';
