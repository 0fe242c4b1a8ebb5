export { formatAccountNo, PROVIDER_ICONS } from './model/appearance';
export { useProviderMessages } from './model/messages';
