const { AndroidConfig, withAndroidStyles, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage holds 6 MB by default, which a few hundred of the cook's own recipes would fill. */
const STORAGE_MEGABYTES = '200';
const TEXT_STYLE = { name: 'WholeLabel', parent: 'android:Widget.Material.TextView' };

function withRoomyStorage(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_MEGABYTES,
    );
    return mod;
  });
}

/** Android 15 can drop a label's last word, which may be an allergen, when it sizes text by its bounds. */
function withWholeLabels(config) {
  return withAndroidStyles(config, (mod) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
    assignStylesValue(mod.modResults, {
      add: true,
      parent: TEXT_STYLE,
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    assignStylesValue(mod.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:textViewStyle',
      value: `@style/${TEXT_STYLE.name}`,
    });
    return mod;
  });
}

module.exports = (config) => withWholeLabels(withRoomyStorage(config));
