export { defineMessages } from './defineMessages';
export { getLanguage, restoreLanguage, setLanguage, useIsRtl, useLanguage } from './language';
export { useFormatters } from './useFormatters';
