export { PrivacyNoticePage as default } from '~/view/privacy-notice';
export { ErrorBoundary } from '~/widget/access';
