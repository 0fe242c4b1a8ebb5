export { useQuantityLabels } from './model/messages';
