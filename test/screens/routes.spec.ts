import { randomUUID } from 'node:crypto';

import { findSamplePath, listRoutes } from '../../dev/server/sample-routes';
import { defineScreen } from './capture';

const WIDE_ROUTE = /^\/(admin|store|products|shops|favourites)\b/;

for (const { route, accountName } of listRoutes()) {
  const name = route.slice(1).replace(/\W+/g, '-').replace(/^-|-$/g, '') || 'home';
  const options = { as: accountName, wide: WIDE_ROUTE.test(route) };
  const getSamplePath = ({ server }) => findSamplePath(server, route);

  for (const state of ['sample', 'error', 'offline'])
    defineScreen(`${state}/${name}`, { ...options, state, path: getSamplePath });
  defineScreen(`empty/${name}`, {
    ...options,
    state: 'empty',
    path: route.replace('[id]', randomUUID()),
  });
}
