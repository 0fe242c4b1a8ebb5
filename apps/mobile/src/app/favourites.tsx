import type { ReactNode } from 'react';

import { FavouritesPage } from '~/view/favourites';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function FavouritesRoute(): ReactNode {
  return (
    <RequireAccess>
      <FavouritesPage />
    </RequireAccess>
  );
}
