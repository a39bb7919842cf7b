import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, relative } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins.js';
import { beforeAll, describe, expect, test } from 'vitest';
import { app, autolinking, nativeModules, root, run, temporaryFolder } from './expoTools';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Writes the Xcode and Gradle projects in a copy of app/, and gives readers of their files. */
function prebuild(env = {}) {
  const folder = temporaryFolder();
  const path = (name: string) => join(folder, 'app', name);
  beforeAll(async () => {
    const generated = ['ios', 'android', 'dist', '.expo', '.env'];
    const filter = (source: string) => !generated.includes(relative(app, source));
    cpSync(app, path('.'), { recursive: true, filter });
    symlinkSync(join(root, 'node_modules'), join(folder, 'node_modules'));
    await run('expo', ['prebuild', '--no-install'], { cwd: path('.'), env });
  });
  const text = (name: string) => readFileSync(path(name), 'utf8');
  return {
    text,
    plist: (name: string) => plist.parse(text(`ios/${name}`)),
    manifest: () => readAndroidManifestAsync(path('android/app/src/main/AndroidManifest.xml')),
    networkRules: async () =>
      (await XML.parseXMLAsync(text('android/app/src/main/res/xml/network_security_config.xml')))[
        'network-security-config'
      ],
  };
}

test('no native module is installed twice', async () => {
  const modules = await nativeModules();
  expect(modules.map(({ name }) => name)).toContain('react-native-screens');
  expect(modules.filter(({ duplicates }) => duplicates.length > 0)).toEqual([]);
});

describe('a release build', () => {
  const project = prebuild();
  const info = () => project.plist('VideoDiary/Info.plist');
  const application = async () => getMainApplicationOrThrow(await project.manifest()).$;

  test('on iOS, explains each thing that it asks for, and asks for nothing else', () => {
    const reasons = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
    const ours = expect.stringContaining('your diary');
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: ours,
      NSFaceIDUsageDescription: ours,
      NSLocalNetworkUsageDescription: ours,
      NSMicrophoneUsageDescription: ours,
    });
    expect(info()).not.toHaveProperty('UIBackgroundModes');
    expect(project.plist('VideoDiary/VideoDiary.entitlements')).toEqual({});
  });

  test("on Android, has only the permissions that it needs, its modules' included", async () => {
    const libraries = (await nativeModules())
      .map(({ path }) => join(path, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((path) => readAndroidManifestAsync(path));
    const asked = (await Promise.all([project.manifest(), ...libraries])).flatMap(
      ({ manifest }) => manifest['uses-permission'] ?? [],
    );
    const kept = new Set(asked.map(({ $ }) => $['android:name']));
    for (const { $ } of asked) if ($['tools:node'] === 'remove') kept.delete($['android:name']);

    expect([...kept].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // expo-screen-capture, which blanks the app switcher, cannot start without it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  test('on iOS, keeps the diary out of backups and the Files app', async () => {
    const { modules } = await autolinking('resolve', '--platform', 'apple');
    expect(modules).toContainEqual(
      expect.objectContaining({ appDelegateSubscribers: ['BackupExclusionSubscriber'] }),
    );
    expect(info()).not.toHaveProperty('UIFileSharingEnabled');
  });

  test('on Android, keeps the diary out of backups and transfers', async () => {
    expect(await application()).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('allows cleartext only to 127.0.0.1', async () => {
    expect(info().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
      NSExceptionDomains: { '127.0.0.1': { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
    expect(await application()).toMatchObject({
      'android:networkSecurityConfig': '@xml/network_security_config',
    });
    expect(await project.networkRules()).toMatchObject({
      'base-config': [{ $: { cleartextTrafficPermitted: 'false' } }],
      'domain-config': [{ $: { cleartextTrafficPermitted: 'true' }, domain: [{ _: '127.0.0.1' }] }],
    });
  });

  test('leaves out the barcode scanner', async () => {
    const setting = 'expo.camera.barcode-scanner-enabled';
    expect(JSON.parse(project.text('ios/Podfile.properties.json'))[setting]).toBe('false');
    expect(project.text('android/gradle.properties')).toContain(`${setting}=false`);
    // The ready-built Android library brings the scanner whatever the setting says.
    const { configuration } = await autolinking('resolve', '--platform', 'android');
    expect(configuration.buildFromSource).toContain('expo-camera');
  });

  test("follows the phone's dark mode", () => {
    expect(info().UIUserInterfaceStyle).toBe('Automatic');
    expect(project.text('android/app/src/main/res/values-night/colors.xml')).toContain('#121917');
  });
});

describe('a development build', () => {
  const project = prebuild({ APP_VARIANT: 'development' });

  test('installs beside the release, and reaches a computer on the local network', async () => {
    expect(project.text('android/app/build.gradle')).toMatch(/applicationId '.*\.dev'/);
    expect(project.plist('VideoDiaryDev/Info.plist')).toMatchObject({
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    });
    expect(await project.networkRules()).toMatchObject({
      'base-config': [{ $: { cleartextTrafficPermitted: 'true' } }],
    });
  });
});
