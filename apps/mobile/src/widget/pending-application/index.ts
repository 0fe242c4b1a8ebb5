export { PendingApplicationScreen } from './ui/PendingApplicationScreen';
