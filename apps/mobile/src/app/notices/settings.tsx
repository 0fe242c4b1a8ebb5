import type { ReactNode } from 'react';

import { NoticeSettingsPage } from '~/view/notice-settings';
import { RequireAccess } from '~/widget/access';

export { ErrorBoundary } from '~/widget/access';

export default function NoticeSettingsRoute(): ReactNode {
  return (
    <RequireAccess>
      <NoticeSettingsPage />
    </RequireAccess>
  );
}
