import type { ReactNode } from 'react';

import { ProductSheetPage } from '~/view/product-sheet';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ProductSheetRoute(): ReactNode {
  return (
    <RequireAccess level="verified">
      <ProductSheetPage />
    </RequireAccess>
  );
}
