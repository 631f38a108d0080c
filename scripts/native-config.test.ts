import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '..');
const MODULES = join(ROOT, 'node_modules');
const ARABIC_ONLY = /^[\p{Script=Arabic}\p{M}\p{P}\s]+$/u;

/** Every permission that the app may have, and what uses it. */
const USED = {
  ACCESS_NETWORK_STATE: 'telling offline from slow',
  CAMERA: "a photo for the cook's own recipe",
  INTERNET: 'the catalogue',
  MODIFY_AUDIO_SETTINGS: 'ringing in the app',
  POST_NOTIFICATIONS: "a timer's alert",
  RECEIVE_BOOT_COMPLETED: 'alerts that outlive a reboot',
  SCHEDULE_EXACT_ALARM: 'alerts on time',
  VIBRATE: 'ringing',
  WRITE_EXTERNAL_STORAGE: 'the camera, up to Android 9',
};

/** Gradle fetches these, so their manifests are not here to read: one permission that each is known to merge in. */
const FROM_MAVEN = {
  'com.android.installreferrer': 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.firebase:firebase-messaging': 'com.google.android.c2dm.permission.RECEIVE',
  'me.leolin:ShortcutBadger': 'com.sec.android.provider.badge.permission.WRITE',
};

let copy: string;

const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
const android = (path: string) => read(copy, 'android/app/src/main', path);
const manifest = () => android('AndroidManifest.xml');

function ios(suffix: string) {
  const names = readdirSync(join(copy, 'ios'), { recursive: true, encoding: 'utf8' });
  return read(
    copy,
    'ios',
    names.find((name) => name.endsWith(suffix))!,
  );
}

/** The keys of a property list whose values are strings or booleans. */
function plist(suffix: string) {
  const entries = [...ios(suffix).matchAll(/<key>(.+?)<\/key>\s*(?:<string>(.*?)<\/string>|<(true|false)\/>)/g)];
  return Object.fromEntries(entries.map(([, key, text, flag]) => [key!, text ?? flag === 'true']));
}

function permissionsIn(xml: string) {
  return [...xml.matchAll(/<uses-permission[^>]*android:name="(.+?)"[^>]*>/g)].map(([tag, name]) => ({
    tag,
    name: name!,
    removed: tag.includes('tools:node="remove"'),
  }));
}

/** A file from the Android project of each installed package that has it. */
function inLibraries(...paths: string[]) {
  const installed = Object.keys(JSON.parse(read(ROOT, 'package-lock.json')).packages).filter(Boolean);
  return installed
    .flatMap((folder) => paths.map((path) => join(ROOT, folder, 'android', path)))
    .filter(existsSync)
    .map((path) => read(path));
}

beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'recipe-guide-prebuild-'));
  for (const path of ['app.config.js', 'package.json', 'plugins', 'assets', 'src/config/palette.json'])
    cpSync(join(ROOT, path), join(copy, path), { recursive: true });
  symlinkSync(MODULES, join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [join(MODULES, 'expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

afterAll(() => rmSync(copy, { recursive: true, force: true }));

describe('Android', () => {
  test('backup is off', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test("has the permissions that it uses, exact alarms among them, and no other, counting the libraries' own", () => {
    const libraries = inLibraries('src/main/AndroidManifest.xml', 'src/release/AndroidManifest.xml');
    const asked = [manifest(), ...libraries].flatMap(permissionsIn);
    const removed = permissionsIn(manifest()).flatMap(({ name, removed }) => (removed ? name : []));
    const merged = new Set(asked.map(({ name }) => name).filter((name) => !removed.includes(name)));
    expect([...merged].sort()).toEqual(Object.keys(USED).map((name) => `android.permission.${name}`));
  });

  test.each(Object.entries(FROM_MAVEN))('blocks what %s merges in', (artifact, permission) => {
    expect(inLibraries('build.gradle').some((gradle) => gradle.includes(artifact))).toBe(true);
    expect(permissionsIn(manifest()).filter(({ name }) => name === permission)).toMatchObject([{ removed: true }]);
  });

  test('asks for storage only up to Android 9', () => {
    expect(permissionsIn(manifest()).filter(({ name }) => name.endsWith('WRITE_EXTERNAL_STORAGE'))).toMatchObject([
      { tag: expect.stringContaining('android:maxSdkVersion="28" tools:replace="android:maxSdkVersion"') },
    ]);
  });

  test('gives Firebase no project to talk to', () => {
    expect(existsSync(join(copy, 'android/app/google-services.json'))).toBe(false);
    expect(read(copy, 'android/app/build.gradle')).not.toContain('google-services');
  });

  test('is right to left whatever the language of the phone, and follows its night mode', () => {
    expect(manifest()).toContain('android:supportsRtl="true"');
    const strings = android('res/values/strings.xml');
    expect(strings).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>true</);
    expect(strings).toMatch(/"ExpoLocalization_forcesRTL"[^>]*>true</);
    expect(strings).toMatch(/user_interface_style"[^>]*>automatic</);
  });

  test('gives AsyncStorage more than its 6 MB', () => {
    expect(read(copy, 'android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
  });

  test("keeps Android 15 from dropping a label's last word", () => {
    const style = (name?: string) =>
      new RegExp(`<style name="${name}".*?</style>`, 's').exec(android('res/values/styles.xml'))?.[0] ?? '';
    const textStyle = /"android:textViewStyle">@style\/(\w+)</.exec(style('AppTheme'))?.[1];
    expect(style(textStyle)).toMatch(/"android:useBoundsForWidth"[^>]*>false</);
  });

  test("holds the timer's sound", () => {
    expect(readdirSync(join(copy, 'android/app/src/main/res/raw'))).toContain('timer.wav');
  });
});

describe('iOS', () => {
  test('keeps storage and documents out of iCloud backups', () => {
    expect(plist('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(ios('AppDelegate.swift')).toMatch(/documentDirectory.*isExcludedFromBackup = true.*setResourceValues/s);
  });

  test('prompts only for the camera, photos and the local network, in Arabic', () => {
    const prompts = Object.entries(plist('Info.plist')).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(prompts)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(ARABIC_ONLY),
      NSLocalNetworkUsageDescription: expect.stringMatching(ARABIC_ONLY),
      NSPhotoLibraryUsageDescription: expect.stringMatching(ARABIC_ONLY),
    });
  });

  test('may send time-sensitive alerts, and has neither push nor background modes', () => {
    expect(plist('.entitlements')).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
    expect(ios('Info.plist')).not.toContain('UIBackgroundModes');
  });

  test('is Arabic and right to left whatever the language of the phone, and follows its night mode', () => {
    expect(plist('Info.plist')).toMatchObject({
      CFBundleDevelopmentRegion: 'ar',
      ExpoLocalization_supportsRTL: true,
      ExpoLocalization_forcesRTL: true,
      UIUserInterfaceStyle: 'Automatic',
    });
  });

  test("holds the timer's sound", () => {
    expect(ios('project.pbxproj')).toContain('timer.wav in Resources');
  });
});

test('Expo Go, which runs no plugin, is right to left too', () => {
  expect(require('../app.config').extra).toMatchObject({ supportsRTL: true, forcesRTL: true });
});
