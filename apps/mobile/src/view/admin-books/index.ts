export { AdminBooksPage } from './ui/AdminBooksPage';
export { PartnerAccountPage } from './ui/PartnerAccountPage';
