export { SignInPage as default } from '~/view/sign-in';
export { ErrorBoundary } from '~/widget/access';
