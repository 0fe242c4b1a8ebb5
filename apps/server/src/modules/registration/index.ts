import { identityEndpoints } from '@qamariya/contracts/identity';

import { defineRoute, type Feature } from '#platform';

import { signInOrRegister } from './sign-in-or-register';

export { createOperator } from './create-operator';
export { openAccount } from './sign-in-or-register';

export const registrationFeature: Feature = {
  routes: [defineRoute(identityEndpoints.verify, signInOrRegister)],
};
