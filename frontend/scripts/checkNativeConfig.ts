// Checks the Info.plist and Android manifest that the config plugins produce.
// Run it with `npm run check:native-config`.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

interface ManifestElement {
  $: Record<string, string>;
}

interface Activity {
  'intent-filter': { action: [ManifestElement]; data?: ManifestElement[] }[];
}

interface ModResults {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: {
    manifest: {
      manifest: {
        'uses-permission': ManifestElement[];
        application: [ManifestElement & { activity: [Activity]; service?: ManifestElement[] }];
      };
    };
  };
}

const ANDROID_PERMISSION_USES = {
  ACCESS_NETWORK_STATE: 'the offline banner and sync',
  CAMERA: 'session photos',
  FOREGROUND_SERVICE: 'timer bells on a locked phone',
  FOREGROUND_SERVICE_MEDIA_PLAYBACK: 'timer bells on a locked phone',
  INTERNET: 'the feed and sync',
  MODIFY_AUDIO_SETTINGS: 'the audio mode of the timer',
  RECORD_AUDIO: 'dictation',
  VIBRATE: 'haptics',
  WRITE_EXTERNAL_STORAGE: 'the camera on Android 9 and older',
};

// Libraries declare these in their own manifests, which Gradle merges into the app's.
const UNUSED_LIBRARY_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

// A plugin's default text, "Allow $(PRODUCT_NAME) to access…", matches none of these.
const IOS_USAGE_TEXT_PATTERNS = {
  NSCameraUsageDescription: /^Underhook .*photo to a session/,
  NSMicrophoneUsageDescription: /^Underhook .*dictate session notes/,
  NSPhotoLibraryUsageDescription: /^Underhook .*photos .* to a session/,
  NSSpeechRecognitionUsageDescription: /^Underhook .*session notes/,
};

// expo-dev-client adds this key, and a build phase that removes it from release builds.
const IOS_DEBUG_ONLY_KEY = 'NSLocalNetworkUsageDescription';

function introspectConfig(): ModResults {
  const json = execSync('npx expo config --type introspect --json', {
    cwd: path.join(__dirname, '..'),
    encoding: 'utf8',
  });
  return JSON.parse(json)._internal.modResults;
}

const { ios, android } = introspectConfig();
const { manifest } = android.manifest;

function listAndroidPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => String(attributes['android:name']))
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

test('iOS has audio as its only background mode', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['audio']);
});

test('iOS has usage texts for exactly the permissions that the app uses', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== IOS_DEBUG_ONLY_KEY,
  );
  assert.deepEqual(usageKeys.sort(), Object.keys(IOS_USAGE_TEXT_PATTERNS));
});

for (const [key, pattern] of Object.entries(IOS_USAGE_TEXT_PATTERNS)) {
  test(`${key} tells the user what the permission is for`, () => {
    assert.match(String(ios.infoPlist[key]), pattern);
  });
}

test('Android has the private media playback service and no other', () => {
  assert.deepEqual(
    manifest.application[0].service?.map(({ $: attributes }) => attributes),
    [
      {
        'android:name': 'expo.modules.audio.service.AudioControlsService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaPlayback',
      },
    ],
  );
});

test('Android requests exactly the permissions that the app uses', () => {
  assert.deepEqual(
    listAndroidPermissions({ isBlocked: false }),
    Object.keys(ANDROID_PERMISSION_USES),
  );
});

test('Android blocks the unused permissions of its libraries', () => {
  assert.deepEqual(listAndroidPermissions({ isBlocked: true }), UNUSED_LIBRARY_PERMISSIONS);
});

test('Android offers the app as a share target for plain text only', () => {
  const mimeTypes = manifest.application[0].activity[0]['intent-filter']
    .filter(({ action }) => action[0].$['android:name']?.startsWith('android.intent.action.SEND'))
    .flatMap(({ data = [] }) => data.map(({ $: attributes }) => attributes['android:mimeType']));
  assert.deepEqual(mimeTypes, ['text/plain']);
});

test('iOS needs no App Group', () => {
  assert.equal(ios.entitlements['com.apple.security.application-groups'], undefined);
});

/** Returns the XML resource that `attributeName` of the manifest's application element names. */
function readBackupRules(attributeName: string): string {
  const resourcePath = String(manifest.application[0].$[attributeName]).replace('@', '');
  return readFileSync(path.join(__dirname, `../plugins/res/${resourcePath}.xml`), 'utf8');
}

function listBackupRules(attributeName: string, tagName: string): string[] {
  const section = readBackupRules(attributeName).split(new RegExp(`</?${tagName}>`))[1];
  return section?.match(/<(include|exclude) [^>]*>/g) ?? [];
}

const EXCLUDE_PHOTOS = '<exclude domain="file" path="images" />';
const EXCLUDE_TOKEN = '<exclude domain="sharedpref" path="SecureStore.xml" />';

test('Android 11 and older back up everything but photos and the token', () => {
  assert.deepEqual(listBackupRules('android:fullBackupContent', 'full-backup-content'), [
    EXCLUDE_PHOTOS,
    EXCLUDE_TOKEN,
  ]);
});

test('Android 12 and newer back up everything but photos and the token', () => {
  assert.deepEqual(listBackupRules('android:dataExtractionRules', 'cloud-backup'), [
    EXCLUDE_PHOTOS,
    EXCLUDE_TOKEN,
  ]);
});

test('Android 12 and newer transfer photos to a new device', () => {
  assert.deepEqual(listBackupRules('android:dataExtractionRules', 'device-transfer'), [
    EXCLUDE_TOKEN,
  ]);
});
