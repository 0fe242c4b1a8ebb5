import boundaries from 'eslint-plugin-boundaries';

/** Top to bottom. A layer imports only from the layers after it. */
const APP_LAYERS = ['app', 'view', 'widget', 'entity', 'shared'];

/** Top to bottom. A module imports only from the rows after its own. */
const SERVER_LAYERS = [
  ['back-office', 'system'],
  ['activity', 'books', 'privacy'],
  ['delivery'],
  ['refunds', 'reviews'],
  ['orders', 'cash-desk', 'partner-network', 'recovery'],
  ['ads'],
  ['registration', 'remittances', 'transfers', 'billing', 'exchange', 'catalog'],
  ['ledger', 'verification'],
  ['identity'],
  [
    'branches',
    'coverage',
    'geography',
    'media',
    'notices',
    'partners',
    'queues',
    'rates',
    'sheets',
  ],
  ['settings'],
  ['audit'],
];

const SLICE_INDEX = 'index.{ts,tsx}';

const appPolicies = APP_LAYERS.map((layer, index) => ({
  from: { element: { type: layer } },
  allow: {
    to: {
      element: {
        type: layer === 'shared' ? layer : APP_LAYERS.slice(index + 1),
        fileInternalPath: SLICE_INDEX,
      },
    },
  },
}));

const modulePolicies = SERVER_LAYERS.slice(0, -1).map((names, index) => ({
  from: { element: { type: 'module', captured: { name: names } } },
  allow: {
    to: {
      element: {
        type: 'module',
        captured: { name: SERVER_LAYERS.slice(index + 1).flat() },
        fileInternalPath: SLICE_INDEX,
      },
    },
  },
}));

const serverPolicies = [
  {
    from: { element: { type: 'module' } },
    allow: { to: { element: { type: 'platform', fileInternalPath: SLICE_INDEX } } },
  },
  {
    from: { element: { type: ['module', 'platform'] } },
    allow: { to: { element: { type: 'schema' } } },
  },
];

export default {
  files: ['apps/*/src/**', 'packages/*/src/**'],
  ignores: ['**/*.test.*', '**/*.json'],
  plugins: { boundaries },
  settings: {
    'boundaries/elements': [
      { type: 'app', pattern: 'apps/mobile/src/app' },
      ...APP_LAYERS.slice(1).map((type) => ({ type, pattern: `apps/mobile/src/${type}/*` })),
      { type: 'module', pattern: 'apps/server/src/modules/*', capture: ['name'] },
      { type: 'platform', pattern: 'apps/server/src/platform' },
      { type: 'schema', pattern: 'apps/server/src/schema' },
      { type: 'contracts', pattern: 'packages/contracts/src' },
      { type: 'tooling', pattern: '{dev,test,bench}' },
    ],
  },
  rules: {
    'boundaries/dependencies': [
      'error',
      {
        default: 'disallow',
        policies: [
          { allow: { to: { element: { type: 'contracts' } } } },
          ...appPolicies,
          ...modulePolicies,
          ...serverPolicies,
        ],
      },
    ],
  },
};
