import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import easJson from '../../eas.json';
import packageLock from '../../package-lock.json';

interface NativeFiles {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
}

const LIBRARY_DIRECTORIES = [
  ...Object.keys(packageLock.packages).filter(Boolean),
  ...readdirSync('modules').map((name) => `modules/${name}`),
];

function resolveConfig(type: 'public' | 'introspect', apiUrl: string): ExpoConfig {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
  };
  return JSON.parse(
    execFileSync(process.execPath, command, { env, stdio: 'pipe', encoding: 'utf8' }),
  );
}

/** The first group of each match of `pattern` in the file at `filePath` of every library. */
function searchLibraries(filePath: string, pattern: RegExp) {
  return LIBRARY_DIRECTORIES.map((directory) => `${directory}/${filePath}`)
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(pattern)])
    .map((match) => match[1]!);
}

const config = resolveConfig('introspect', 'https://api.example.com/');
const { ios, android }: NativeFiles = config._internal!.modResults;

describe('API URL', () => {
  it('reaches the app without a trailing slash', () => {
    expect(config.extra?.apiUrl).toBe('https://api.example.com');
  });

  it.each(['', 'http://api.example.com', 'https://'])('fails the build when it is "%s"', (url) => {
    expect(() => resolveConfig('public', url)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  });

  it('needs no setting in the development profile', () => {
    const { EXPO_PUBLIC_API_URL } = easJson.build.development.env;

    expect(resolveConfig('public', EXPO_PUBLIC_API_URL).name).toBe('Mossrose');
  });
});

describe('iOS', () => {
  it('has a purpose string for each permission and for no other', () => {
    const purposes = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Mossrose .* take photos/),
      NSFaceIDUsageDescription: expect.stringMatching(/^Mossrose .* unlock/),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Mossrose .* voice notes/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Mossrose .* photos you choose/),
      // A build phase of expo-dev-launcher removes it from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  it('has no entitlements', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has no background modes', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('allows plain HTTP on the local network only', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('iOS privacy manifest', () => {
  const manifest = config.ios!.privacyManifests!;

  it('declares no tracking', () => {
    expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
  });

  it('declares what the server stores as linked to the user, for app functionality only', () => {
    const storedTypes = [
      'AudioData',
      'CoarseLocation', // The country that the user chooses.
      'CustomerSupport', // Feedback.
      'DeviceID', // The random `deviceId` of synced records.
      'Health', // Moods, reflections and risk flags.
      'Name',
      'OtherDataTypes', // Birth year, time zone and settings.
      'OtherUserContent',
      'PhotosorVideos',
      'PurchaseHistory',
      'UserID',
    ];

    expect(manifest.NSPrivacyCollectedDataTypes).toEqual(
      storedTypes.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    );
  });

  it('gives a reason for each API category that a library declares', () => {
    const libraryCategories = ['ios', 'React/Resources', 'ReactCommon/react/timing'].flatMap(
      (directory) =>
        searchLibraries(`${directory}/PrivacyInfo.xcprivacy`, /(NSPrivacyAccessedAPICategory\w+)/g),
    );
    const categories = manifest.NSPrivacyAccessedAPITypes?.map(
      (api) => api.NSPrivacyAccessedAPIType,
    );

    expect(new Set(categories)).toEqual(new Set(libraryCategories));
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']!.map((element) => element.$);
  const blockedNames = permissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);

  it("requests only the required permissions once the libraries' manifests are merged", () => {
    const mergedNames = [
      ...permissions.map((permission) => permission['android:name']),
      ...searchLibraries(
        'android/src/main/AndroidManifest.xml',
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    ].filter((name) => !blockedNames.includes(name));

    expect([...new Set(mergedNames)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.DETECT_SCREEN_CAPTURE', // expo-screen-capture uses it as it loads.
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_EXTERNAL_STORAGE', // Photo access before Android 13.
      'android.permission.RECEIVE_BOOT_COMPLETED', // Restores reminders after a reboot.
      'android.permission.RECORD_AUDIO',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE', // Photo access before Android 13.
      'com.android.vending.BILLING',
    ]);
  });

  it.each(['BACKGROUND', 'COARSE', 'FINE', 'MEDIA'])('blocks ACCESS_%s_LOCATION', (kind) => {
    expect(blockedNames).toContain(`android.permission.ACCESS_${kind}_LOCATION`);
  });

  it('disables backup', () => {
    expect(manifest.application![0]!.$['android:allowBackup']).toBe('false');
  });

  it('declares no background audio service', () => {
    expect(manifest.application![0]!.service).toBeUndefined();
  });

  it('raises the AsyncStorage size limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});
