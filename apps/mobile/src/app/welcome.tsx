export { WelcomePage as default } from '~/view/welcome';
export { ErrorBoundary } from '~/widget/access';
