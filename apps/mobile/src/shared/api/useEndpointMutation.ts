import type { Endpoint, EndpointReply } from '@qamariya/contracts/http';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useNavigationContainerRef } from 'expo-router';
import { useEffect, useRef } from 'react';

import { callEndpoint, type CallOptions } from './callEndpoint';
import { refreshQueries } from './queryClient';

export type EndpointMutation<E extends Endpoint> = UseMutationResult<
  EndpointReply<E>,
  Error,
  CallOptions<E>
>;

interface MutationCallbacks<E extends Endpoint> {
  onSuccess?: (reply: EndpointReply<E>, options: CallOptions<E>) => void;
  /**
   * Runs after `onSuccess`, unless the caller has unmounted or the user has navigated since the
   * request. Navigate, close a sheet or advance a step here.
   */
  onDone?: (reply: EndpointReply<E>, options: CallOptions<E>) => void;
  onError?: (error: Error, options: CallOptions<E>) => void;
}

/** Calls an endpoint that changes data, then marks every query stale so that no list lags behind. */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  { onSuccess, onDone, onError }: MutationCallbacks<E> = {}
): EndpointMutation<E> {
  const navigation = useNavigationContainerRef();
  const serializeRoute = (): string => JSON.stringify(navigation.getCurrentRoute());
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useMutation({
    mutationFn: (options: CallOptions<E>) => callEndpoint(endpoint, options),
    onMutate: serializeRoute,
    onSuccess(reply, options, initialRoute) {
      const hasNavigated = serializeRoute() !== initialRoute;
      onSuccess?.(reply, options);
      if (isMounted.current && !hasNavigated) onDone?.(reply, options);
    },
    onError,
    onSettled: () => void refreshQueries(),
  });
}
