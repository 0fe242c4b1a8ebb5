import type { Endpoint, EndpointReply } from '@qamariya/contracts/http';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callEndpoint, type CallOptions } from './callEndpoint';
import { refreshQueries } from './queryClient';

export type EndpointMutation<E extends Endpoint> = UseMutationResult<
  EndpointReply<E>,
  Error,
  CallOptions<E>
>;

interface MutationCallbacks<E extends Endpoint> {
  onSuccess?: (reply: EndpointReply<E>, options: CallOptions<E>) => void;
  onError?: (error: Error, options: CallOptions<E>) => void;
}

/** Calls an endpoint that changes data, then marks every query stale so that no list lags behind. */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  { onSuccess, onError }: MutationCallbacks<E> = {}
): EndpointMutation<E> {
  return useMutation({
    mutationFn: (options: CallOptions<E>) => callEndpoint(endpoint, options),
    onSuccess,
    onError,
    onSettled: () => void refreshQueries(),
  });
}
