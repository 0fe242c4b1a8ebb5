export { NoticeSettingsPage } from './ui/NoticeSettingsPage';
