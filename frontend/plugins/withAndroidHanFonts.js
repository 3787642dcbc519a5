const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** React Native finds a family's faces in the assets as `<family>.ttf` and `<family>_bold.ttf`. */
const FONT_FILES = {
  'NotoSansJP.ttf':
    require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
  'NotoSansJP_bold.ttf':
    require.resolve('@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf'),
  'NotoSansSC.ttf':
    require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  'NotoSansSC_bold.ttf':
    require.resolve('@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf'),
  'NotoSansTC.ttf':
    require.resolve('@expo-google-fonts/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf'),
  'NotoSansTC_bold.ttf':
    require.resolve('@expo-google-fonts/noto-sans-tc/700Bold/NotoSansTC_700Bold.ttf'),
};

async function copyFonts(config) {
  const fontDirectory = path.join(
    config.modRequest.platformProjectRoot,
    'app/src/main/assets/fonts',
  );
  await mkdir(fontDirectory, { recursive: true });
  for (const [fileName, sourcePath] of Object.entries(FONT_FILES))
    await copyFile(sourcePath, path.join(fontDirectory, fileName));
  return config;
}

/**
 * Android's own CJK fonts have no family names, so the app brings its own. An asset font loads on
 * first use, whereas expo-font's plugin would load all 47 MB at every start.
 */
module.exports = function withAndroidHanFonts(config) {
  return withDangerousMod(config, ['android', copyFonts]);
};
