import appConfig from '../frontend/app.config.js';

export default {
  ...appConfig,
  name: 'Phrasefinch Dev',
  platforms: [...appConfig.platforms, 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: `${appConfig.ios.bundleIdentifier}.dev` },
  android: { ...appConfig.android, package: `${appConfig.android.package}.dev` },
};
