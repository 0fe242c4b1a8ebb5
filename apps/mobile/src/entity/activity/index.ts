export { useActivity } from './api/useActivity';
export { useActivityStatusLabels, useActivityTypeLabels } from './model/messages';
export { ActivityRow } from './ui/ActivityRow';
export { NoActivity } from './ui/NoActivity';
