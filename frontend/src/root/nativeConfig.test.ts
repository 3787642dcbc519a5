import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { languageSchema } from '@phrasefinch/contract/languages';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface ManifestElement {
  $: Record<string, string>;
}

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);
const { ios, android } = config._internal.modResults;

describe('the iOS configuration', () => {
  it('describes only the camera, the microphone and the photo library', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it.each(languageSchema.options)('has every permission prompt in %s', (language) => {
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });
});

describe('the Android manifest', () => {
  const { manifest } = android.manifest;

  it('requests only the permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }: ManifestElement) => $['tools:node'] !== 'remove')
      .map(({ $ }: ManifestElement) => [$['android:name'], $['android:maxSdkVersion']]);
    expect(permissions.sort()).toEqual([
      ['android.permission.INTERNET', undefined],
      ['android.permission.MODIFY_AUDIO_SETTINGS', undefined],
      ['android.permission.RECORD_AUDIO', undefined],
      ['android.permission.VIBRATE', undefined],
      ['android.permission.WRITE_EXTERNAL_STORAGE', '28'],
    ]);
  });

  it('turns off cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});
