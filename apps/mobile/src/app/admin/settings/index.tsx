export { AdminSettingsPage as default } from '~/view/admin-settings';
export { ErrorBoundary } from '~/widget/access';
