import type { ReactNode } from 'react';

import { NoticeSettingsPage } from '~/view/notices/ui/NoticeSettingsPage';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function NoticeSettingsRoute(): ReactNode {
  return (
    <RequireAccess>
      <NoticeSettingsPage />
    </RequireAccess>
  );
}
