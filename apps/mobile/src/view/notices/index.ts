export { NoticeSettingsPage } from './ui/NoticeSettingsPage';
export { NoticesPage } from './ui/NoticesPage';
