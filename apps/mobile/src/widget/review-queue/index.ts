export { ReviewQueue } from './ui/ReviewQueue';
