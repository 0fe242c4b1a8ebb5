import '../../global.css';

export { RootLayout as default } from '~/view/root';
export { ErrorBoundary } from '~/widget/access';
