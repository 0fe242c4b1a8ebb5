export { AdminAdsPage as default } from '~/view/admin-ads';
export { ErrorBoundary } from '~/widget/access';
