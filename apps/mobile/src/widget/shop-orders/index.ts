export { LIVE_QUERY_OPTIONS, useDashboard } from './api/useDashboard';
export { StatusChips } from './ui/StatusChips';
