import { parseAdTarget } from '@qamariya/contracts/ads';
import { productEndpoints, shopEndpoints } from '@qamariya/contracts/catalog';

import { useEndpointQuery } from '~/shared/api';

import { useAdMessages, useAdScreenLabels } from '../model/messages';

/** Names the screen, shop or product at `path`. A name that is not loaded gets a generic label. */
export function useAdTargetLabel(path: string): string | undefined {
  const t = useAdMessages();
  const getScreenLabel = useAdScreenLabels();
  const target = parseAdTarget(path);
  const params = { id: target && 'id' in target ? target.id : '' };
  const shop = useEndpointQuery(
    shopEndpoints.get,
    { params },
    { enabled: target?.type === 'shop' }
  );
  const product = useEndpointQuery(
    productEndpoints.get,
    { params },
    { enabled: target?.type === 'product' }
  );

  if (!target) return undefined;
  if (target.type === 'screen') return getScreenLabel(target.name);
  return shop.data?.name ?? product.data?.title ?? t(target.type);
}
