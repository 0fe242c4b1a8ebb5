export { useRateHistory, useRates } from './api/useRates';
export { useRateRows } from './model/useRateRows';
export { RateHistory } from './ui/RateHistory';
export { RateStrip } from './ui/RateStrip';
export { RateTimestamp } from './ui/RateTimestamp';
export { StaleRatesBanner } from './ui/StaleRatesBanner';
