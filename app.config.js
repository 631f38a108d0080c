const { version } = require('./package.json');
const { dark, light } = require('./src/config/palette.json');

const APP_ID = 'org.recipeguide.app';
const rightToLeft = { supportsRTL: true, forcesRTL: true };

module.exports = {
  name: 'دليل الطبخ',
  slug: 'recipe-guide',
  scheme: 'recipeguide',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  // Expo Go reads the direction from here, and builds from the localization plugin.
  extra: rightToLeft,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { CFBundleDevelopmentRegion: 'ar', RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: light.accent },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.POST_NOTIFICATIONS'],
  },
  web: { output: 'single', lang: 'ar', favicon: './assets/images/favicon.png' },
  plugins: [
    './plugins/android-limits',
    './plugins/android-permissions',
    './plugins/ios-privacy',
    ['expo-router', { sitemap: false }],
    ['expo-localization', { ...rightToLeft, supportedLocales: ['ar'] }],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: light.accent, sounds: ['./assets/sounds/timer.wav'] },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'لتصوير طبقك وإضافته إلى وصفتك. تبقى الصورة على جهازك.',
        photosPermission: 'لاختيار صورة لوصفتك. تبقى الصورة على جهازك.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: light.accent,
        dark: { backgroundColor: dark.page },
      },
    ],
  ],
};
