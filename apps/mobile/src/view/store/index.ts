export { StorePage } from './ui/StorePage';
