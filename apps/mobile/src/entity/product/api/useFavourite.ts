import { favouriteEndpoints } from '@qamariya/contracts/catalog';
import { MINUTE_MS } from '@qamariya/contracts/time';
import { useMutation } from '@tanstack/react-query';

import { callEndpoint, isRefusal, refreshQueries, useEndpointQuery } from '~/shared/api';
import { useSessionUser } from '~/shared/session';
import { showToast } from '~/shared/ui';

import { useProductMessages } from '../model/messages';

interface FavouriteChange {
  id: string;
  isFavourite: boolean;
}

export function useFavouriteIds(): string[] {
  const isSignedIn = useSessionUser() !== null;
  const { data } = useEndpointQuery(
    favouriteEndpoints.listIds,
    {},
    { enabled: isSignedIn, staleTime: 5 * MINUTE_MS }
  );
  return data?.items ?? [];
}

/** Shows a change at once, and the saved state again if the change fails. */
export function useFavourite(productId: string): {
  isFavourite: boolean;
  toggleFavourite: () => void;
} {
  const t = useProductMessages();
  const savedIds = useFavouriteIds();

  const change = useMutation({
    // Changes of one scope run in order.
    scope: { id: 'favourites' },
    mutationFn: ({ id, isFavourite }: FavouriteChange) =>
      callEndpoint(isFavourite ? favouriteEndpoints.add : favouriteEndpoints.remove, {
        params: { id },
      }),
    onSuccess: () =>
      Promise.all(
        [favouriteEndpoints.listIds, favouriteEndpoints.list].map(({ path }) =>
          refreshQueries({ queryKey: [path] })
        )
      ),
    onError: (error) => showToast(isRefusal(error) ? error.refusal.message : t('favouriteFailed')),
  });

  const isChanging = change.isPending && change.variables.id === productId;
  const isFavourite = isChanging ? change.variables.isFavourite : savedIds.includes(productId);
  return {
    isFavourite,
    toggleFavourite: () => change.mutate({ id: productId, isFavourite: !isFavourite }),
  };
}
