export { ErrorBanner, useErrorMessage } from './ErrorBanner';
export { FormLoader } from './FormLoader';
export { OfflineBanner } from './OfflineBanner';
export { PagedList } from './PagedList';
export { QueryView } from './QueryView';
export { SubmitFooter } from './SubmitFooter';
