export { AdminSettingsPage as default } from '~/view/admin-settings/ui/AdminSettingsPage';
export { ErrorBoundary } from '~/widget/access';
