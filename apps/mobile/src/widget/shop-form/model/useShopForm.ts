import { type Shop, shopInputSchema } from '@qamariya/contracts/catalog';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useZodForm } from '~/shared/form';
import { useSessionUser } from '~/shared/session';

export type ShopForm = UseFormReturn<
  z.input<typeof shopInputSchema>,
  unknown,
  z.output<typeof shopInputSchema>
>;

export function useShopForm(shop: Shop | null): ShopForm {
  const user = useSessionUser();
  return useZodForm(shopInputSchema, {
    name: shop?.name ?? '',
    description: shop?.description ?? '',
    logoRef: shop?.logoRef ?? null,
    governorate: shop?.governorate,
    district: shop?.district ?? '',
    landmark: shop?.landmark ?? '',
    phone: shop?.phone ?? user?.phone,
  });
}
