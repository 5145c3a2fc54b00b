const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** A development build needs these, for Metro and its overlay. */
const REMOVED_FROM_RELEASE = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];
/** Android 10. Later versions add to the photo library without a permission. */
const WRITE_STORAGE_MAX_SDK = '29';

/** Gradle merges src/release over the app's and every library's manifest. */
function withReleaseManifest(config) {
  const lines = [
    '<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">',
    ...REMOVED_FROM_RELEASE.map(
      (name) =>
        `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`,
    ),
    '</manifest>\n',
  ];
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      mkdirSync(directory, { recursive: true });
      writeFileSync(join(directory, 'AndroidManifest.xml'), lines.join('\n'));
      return modConfig;
    },
  ]);
}

function withLimitedStoragePermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = WRITE_STORAGE_MAX_SDK;
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return modConfig;
  });
}

module.exports = function withReleasePermissions(config) {
  return withLimitedStoragePermission(withReleaseManifest(config));
};
