export { PrivacyNoticePage } from './ui/PrivacyNoticePage';
