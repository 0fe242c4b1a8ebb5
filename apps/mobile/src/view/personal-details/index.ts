export { PersonalDetailsPage } from './ui/PersonalDetailsPage';
