const path = require('node:path');

const INTER_FILES = { 400: '400Regular', 500: '500Medium', 600: '600SemiBold', 700: '700Bold' };

const interFonts = Object.entries(INTER_FILES).map(([weight, name]) => ({
  path: require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`),
  weight: Number(weight),
}));

const CAMERA_PERMISSION = 'Phrasefinch uses the camera to photograph pages that you want to study.';
const MICROPHONE_PERMISSION =
  'Phrasefinch records your voice so that you can compare it with the original.';
const PHOTOS_PERMISSION = 'Phrasefinch reads the photo that you choose, to find the words in it.';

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
  ios: { bundleIdentifier: 'app.phrasefinch', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.phrasefinch',
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('monochrome-icon.png'),
      backgroundColor: '#E2F3FC',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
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
        microphonePermission: MICROPHONE_PERMISSION,
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: '#0A78BD' }],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};
