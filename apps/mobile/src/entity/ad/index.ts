export { useAdTargetLabel } from './api/useAdTargetLabel';
export { useAdMessages, useAdScreenLabels, useAudienceLabels } from './model/messages';
export { openAdTarget } from './model/openAdTarget';
export { AdCard } from './ui/AdCard';
export { AdStatusBadge } from './ui/AdStatusBadge';
export { AdTerms } from './ui/AdTerms';
