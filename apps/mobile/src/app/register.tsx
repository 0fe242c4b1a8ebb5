export { RegisterPage as default } from '~/view/register';
export { ErrorBoundary } from '~/widget/access';
