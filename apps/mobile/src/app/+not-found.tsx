export { NotFoundPage as default } from '~/view/not-found';
export { ErrorBoundary } from '~/widget/access';
