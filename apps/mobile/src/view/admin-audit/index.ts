export { AdminAuditPage } from './ui/AdminAuditPage';
