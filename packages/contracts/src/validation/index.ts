export { createErrorMap, describeIssue, rejectValue } from './messages';
