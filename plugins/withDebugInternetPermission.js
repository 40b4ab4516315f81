const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

/**
 * Restores INTERNET, which the main manifest blocks, in debug builds so that they can reach Metro.
 * Expo has no typed mod for the manifest of a build type.
 */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src',
          buildType,
          'AndroidManifest.xml',
        );
        const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.removePermissions(document, [INTERNET_PERMISSION]);
        // A build type's manifest has priority, so "replace" overrides the main manifest's "remove".
        document.manifest['uses-permission'].push({
          $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' },
        });
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
      }
      return modConfig;
    },
  ]);
};
