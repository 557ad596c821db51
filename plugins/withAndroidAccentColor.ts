import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins';

const ACCENT_COLOR = '#e8380d';

/** Replaces AppCompat's teal in the system date and time dialogs and in text selection handles. */
const withAndroidAccentColor: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: ACCENT_COLOR,
    });
    return modConfig;
  });

export default withAndroidAccentColor;
