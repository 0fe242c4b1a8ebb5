export { continueToNextPath } from './model/nextPath';
export { ErrorBoundary } from './ui/ErrorBoundary';
export { RequireAccess } from './ui/RequireAccess';
