export { ConsentsPage } from './ui/ConsentsPage';
export { DevicesPage } from './ui/DevicesPage';
export { DocumentViewsPage } from './ui/DocumentViewsPage';
export { MyDataPage } from './ui/MyDataPage';
export { PersonalDetailsPage } from './ui/PersonalDetailsPage';
export { PrivateFilesPage } from './ui/PrivateFilesPage';
