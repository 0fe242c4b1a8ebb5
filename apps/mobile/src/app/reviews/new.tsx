import type { ReactNode } from 'react';

import { ReviewFormPage } from '~/view/review-form';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function ReviewFormRoute(): ReactNode {
  return (
    <RequireAccess>
      <ReviewFormPage />
    </RequireAccess>
  );
}
