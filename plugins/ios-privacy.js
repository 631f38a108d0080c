const { withAppDelegate, withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const LAUNCHED = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const EXCLUDE_DOCUMENTS = `var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var keptOnDevice = URLResourceValues()
    keptOnDevice.isExcludedFromBackup = true
    try? documents.setResourceValues(keptOnDevice)

    `;

/** iCloud would otherwise take the cook's photos and downloads. AsyncStorage excludes its own folder. */
function withoutCloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCHED))
      throw new Error('The AppDelegate template has changed: update plugins/ios-privacy.js');
    if (!contents.includes(EXCLUDE_DOCUMENTS))
      mod.modResults.contents = contents.replace(LAUNCHED, EXCLUDE_DOCUMENTS + LAUNCHED);
    return mod;
  });
}

/** Timers use local notifications only. */
function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** The development client's prompt is in English. It recognises only its own wording when it strips it from releases. */
function withArabicNetworkPrompt(config) {
  return withInfoPlist(config, (mod) => {
    mod.modResults.NSLocalNetworkUsageDescription = 'للوصول إلى خادم الوصفات حين يكون على شبكتك المحلية.';
    return mod;
  });
}

module.exports = (config) => withArabicNetworkPrompt(withoutPush(withoutCloudBackup(config)));
