const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const TEXT_STYLE = { name: 'QamariyaText', parent: 'Widget.AppCompat.TextView' };
const STYLE_ITEMS = [
  { parent: TEXT_STYLE, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
  { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${TEXT_STYLE.name}` },
];

/**
 * React Native measures text by glyph advances, and Android 15 breaks lines by glyph bounds. Letters
 * such as ر are wider than their advance, so a label's last word would wrap and be clipped.
 */
module.exports = function withTextMeasurement(config) {
  return withAndroidStyles(config, (mod) => {
    for (const item of STYLE_ITEMS)
      mod.modResults = assignStylesValue(mod.modResults, { ...item, add: true });
    return mod;
  });
};
