export { AuditList } from './ui/AuditList';
