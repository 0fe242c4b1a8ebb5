import { eq } from 'drizzle-orm';

import type { Feature } from '#platform';
import { getCreationKey, streamRows } from '#platform';
import { exchanges } from '#schema/exchange';

import { activitySources } from './activity';
import { routes } from './routes';

export const exchangeFeature: Feature = {
  routes,
  activitySources,
  personalData: {
    name: 'exchanges',
    tables: [exchanges],
    exportData: (executor, user) =>
      Promise.resolve(
        streamRows(
          executor.select().from(exchanges),
          getCreationKey(exchanges),
          eq(exchanges.userId, user.id)
        )
      ),
  },
};
