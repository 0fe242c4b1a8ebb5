export { useRates } from './api/useRates';
export { RateStrip } from './ui/RateStrip';
