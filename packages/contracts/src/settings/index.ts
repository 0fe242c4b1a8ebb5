export {
  DEFAULT_SETTINGS,
  SETTING_DEFINITIONS,
  type SettingDefinition,
  type SettingKey,
  type Settings,
} from './definitions';
