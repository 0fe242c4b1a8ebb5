import { parseArgs } from 'node:util';

import { launchDevServer } from './launch';

const { values } = parseArgs({ options: { empty: { type: 'boolean', default: false } } });
const server = await launchDevServer({ isEmpty: values.empty });

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
