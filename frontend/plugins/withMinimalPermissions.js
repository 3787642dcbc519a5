const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/** Libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the ShortcutBadger library in expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
/** expo-image-picker refuses to open the camera without that permission up to Android 9. */
const WRITE_STORAGE_MAX_SDK_VERSION = '28';

function limitStoragePermission(config) {
  const permission = config.modResults.manifest['uses-permission'].find(
    (entry) => entry.$['android:name'] === WRITE_STORAGE_PERMISSION,
  );
  permission.$['android:maxSdkVersion'] = WRITE_STORAGE_MAX_SDK_VERSION;
  return config;
}

/** expo-notifications always adds the entitlement, which local notifications do not need. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** Must be the first plugin, because Expo applies the first plugin's changes last. */
module.exports = function withMinimalPermissions(config) {
  config = withEntitlementsPlist(config, removePushEntitlement);
  config = withAndroidManifest(config, limitStoragePermission);
  return AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_ANDROID_PERMISSIONS);
};
