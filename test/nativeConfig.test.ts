import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../package.json';

// `expo prebuild` only writes the native projects' files; it needs no platform SDK.
let projectDirectory;

beforeAll(() => {
  jest.useRealTimers();
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'cuspid-prebuild-'));
  for (const name of ['package.json', 'app.config.ts'])
    cpSync(name, path.join(projectDirectory, name));
  for (const name of ['node_modules', 'assets', 'plugins']) {
    symlinkSync(path.resolve(name), path.join(projectDirectory, name), 'junction');
  }
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

async function readManifest(manifestPath) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

function readAppManifest(sourceSet) {
  return readManifest(
    path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
}

function readIosFile(fileName) {
  return readFileSync(path.join(projectDirectory, 'ios/Cuspid', fileName), 'utf8');
}

function readInfoPlist() {
  return plist.parse(readIosFile('Info.plist'));
}

function listPermissions(manifest) {
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    mergeRule: $['tools:node'],
  }));
}

test('the release keeps only VIBRATE of the permissions that the app and its libraries request', async () => {
  const libraryManifestPaths = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = await Promise.all([
    readAppManifest('main'),
    ...libraryManifestPaths.map(readManifest),
  ]);
  const permissions = manifests.flatMap(listPermissions);
  const remainingNames = new Set(permissions.map(({ name }) => name));
  for (const { name, mergeRule } of permissions)
    if (mergeRule === 'remove') remainingNames.delete(name);
  expect([...remainingNames]).toEqual(['android.permission.VIBRATE']);
});

test.each(['debug', 'debugOptimized'])('the %s build has INTERNET', async (buildType) => {
  expect(listPermissions(await readAppManifest(buildType))).toContainEqual({
    name: 'android.permission.INTERNET',
    mergeRule: 'replace',
  });
});

test('Android cloud backup is off', async () => {
  const { application } = await readAppManifest('main');
  expect(application[0].$['android:allowBackup']).toBe('false');
});

test('Android does not lock the orientation', async () => {
  const { application } = await readAppManifest('main');
  expect(application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
});

test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
  '%s has all four orientations',
  (key) => {
    expect(readInfoPlist()[key]).toHaveLength(4);
  },
);

test('iOS adopts the scene life cycle', () => {
  const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: expect.stringContaining('SceneDelegate') },
  ]);
});

test('an iOS device backup includes the preferences', () => {
  expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('the iOS target supports iPhone and iPad', () => {
  const project = readFileSync(
    path.join(projectDirectory, 'ios/Cuspid.xcodeproj/project.pbxproj'),
    'utf8',
  );
  expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
});

test.each([
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
  'ios/Cuspid/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/Cuspid/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
])('generates %s', (imagePath) => {
  expect(existsSync(path.join(projectDirectory, imagePath))).toBe(true);
});
