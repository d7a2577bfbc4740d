const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

function setBackupAttributes(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

async function copyResources(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res');
  await cp(path.join(__dirname, 'res'), outputDirectory, { recursive: true });
  return config;
}

/** Excludes photos from Android's cloud backup, which skips the whole app above 25 MB. */
module.exports = function withBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, setBackupAttributes), [
    'android',
    copyResources,
  ]);
};
