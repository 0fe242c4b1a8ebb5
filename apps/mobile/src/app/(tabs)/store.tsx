export { StorePage as default } from '~/view/store/ui/StorePage';
export { ErrorBoundary } from '~/widget/access';
