export { PartnerAccountPage } from './ui/PartnerAccountPage';
