export { useReviewMessages } from './model/messages';
export { ReportButton } from './ui/ReportButton';
export { ReviewCard } from './ui/ReviewCard';
export { ReviewList } from './ui/ReviewList';
