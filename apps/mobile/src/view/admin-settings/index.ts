export { AdminContactsPage } from './ui/AdminContactsPage';
export { AdminSettingsPage } from './ui/AdminSettingsPage';
