export { HelpPage as default } from '~/view/help';
export { ErrorBoundary } from '~/widget/access';
