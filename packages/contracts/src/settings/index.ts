export {
  DEFAULT_SETTINGS,
  SETTING_DEFINITIONS,
  SETTING_GROUPS,
  SETTING_KEYS,
  type SettingDefinition,
  type SettingKey,
  type Settings,
} from './definitions';
export {
  type Contacts,
  contactsSchema,
  type PublicSettings,
  settingsEndpoints,
  settingsRefusals,
  SETUP_STEPS,
  type SetupStep,
} from './endpoints';
export { formatSettingValue, getSettingDecimals } from './format';
