export { ReviewFormPage } from './ui/ReviewFormPage';
