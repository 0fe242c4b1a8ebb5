export { ApiError, hasRefusalCode, isRefusal } from './ApiError';
export { buildEndpointUrl, callEndpoint, getAuthHeaders } from './callEndpoint';
export { useIsOnline } from './connectivity';
export { ApiProvider, queryClient, refreshQueries } from './queryClient';
export type { UploadFile } from './types';
export { type EndpointList, useEndpointList, useFirstPage } from './useEndpointList';
export { type EndpointMutation, useEndpointMutation } from './useEndpointMutation';
export {
  type EndpointQuery,
  setEndpointData,
  updateEndpointData,
  useEndpointQuery,
} from './useEndpointQuery';
