const path = require('node:path');

const withAndroidHanFonts = require('./plugins/withAndroidHanFonts');
const withMinimalPermissions = require('./plugins/withMinimalPermissions');
const permissionPrompts = require('./src/i18n/permissionPrompts.json');

const INTER_FILES = { 400: '400Regular', 500: '500Medium', 600: '600SemiBold', 700: '700Bold' };

const interFonts = Object.entries(INTER_FILES).map(([weight, name]) => ({
  path: require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`),
  weight: Number(weight),
}));

const englishPrompts = permissionPrompts.en.ios;

// The plugin only uploads source maps and debug symbols, and fails a release build without a token.
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];

// Absolute, because the dev project extends this configuration from its own directory.
function resolveAsset(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Phrasefinch',
  slug: 'phrasefinch',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  locales: permissionPrompts,
  ios: {
    bundleIdentifier: 'app.phrasefinch',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.phrasefinch',
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('monochrome-icon.png'),
      backgroundColor: '#E2F3FC',
    },
    // Learning data leaves the phone only in a backup file that the learner shares.
    allowBackup: false,
  },
  plugins: [
    withMinimalPermissions,
    withAndroidHanFonts,
    [
      'expo-localization',
      {
        supportedLocales: Object.keys(permissionPrompts),
        // The app reads the phone's language when it mounts, so a change must recreate the activity.
        allowDynamicLocaleChangesAndroid: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 200,
        backgroundColor: '#F1F5F9',
        dark: { backgroundColor: '#0B1220' },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: interFonts.map((font) => font.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: interFonts }] },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: englishPrompts.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishPrompts.NSCameraUsageDescription,
        photosPermission: englishPrompts.NSPhotoLibraryUsageDescription,
        microphonePermission: englishPrompts.NSMicrophoneUsageDescription,
      },
    ],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: '#0A78BD' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ...sentryPlugins,
  ],
};
