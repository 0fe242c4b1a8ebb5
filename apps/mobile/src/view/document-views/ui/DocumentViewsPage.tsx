import { privacyEndpoints } from '@qamariya/contracts/privacy';
import { VERIFICATION_ITEM_NAMES } from '@qamariya/contracts/verification';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { useEndpointList } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { PagedList } from '~/shared/query';
import { Banner, EmptyState, ListRow, Screen } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function DocumentViewsPage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatRecent } = useFormatters();
  const views = useEndpointList(privacyEndpoints.listViews, {});

  return (
    <Screen title={t('views')} scroll={false}>
      <PagedList
        query={views}
        getKey={(view) => view.id}
        header={<Banner message={t('viewsNote')} />}
        empty={<EmptyState title={t('noViews')} />}
        renderItem={({ item, isFile, viewedAt }) => (
          <ListRow
            icon={Eye}
            title={
              item ? VERIFICATION_ITEM_NAMES[item][language] : t(isFile ? 'otherFile' : 'details')
            }
            subtitle={formatRecent(viewedAt)}
          />
        )}
      />
    </Screen>
  );
}
