export { useRemittanceLabels } from './model/messages';
export { REMITTANCE_STATUS_TONES } from './model/statusTones';
export { CopyCodeButton } from './ui/CopyCodeButton';
export { RemittanceTimeline } from './ui/RemittanceTimeline';
export { TrackingCode } from './ui/TrackingCode';
export { WaitingList } from './ui/WaitingList';
