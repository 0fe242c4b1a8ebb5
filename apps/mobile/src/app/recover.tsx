export { RecoverPage as default } from '~/view/recover';
export { ErrorBoundary } from '~/widget/access';
