export { JobActions } from './ui/JobActions';
export { JobBadge } from './ui/JobBadge';
