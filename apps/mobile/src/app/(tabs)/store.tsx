export { StorePage as default } from '~/view/store';
export { ErrorBoundary } from '~/widget/access';
