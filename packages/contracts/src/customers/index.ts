export { type Customer, customerEndpoints, type CustomerSummary } from './endpoints';
export { customerRefusals } from './refusals';
export { GRANTABLE_ROLES, type GrantableRole, ROLE_NAMES } from './roles';
