export { DeleteAccountPage as default } from '~/view/delete-account';
export { ErrorBoundary } from '~/widget/access';
