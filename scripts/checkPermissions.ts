import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from '../dev/paths';
import lockFile from '../package-lock.json';
import { FRONTEND_DIRECTORY, runExpo } from './runExpo';

// Prebuild rewrites package.json, so it runs on a copy of the app's configuration.
const PREBUILD_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'prebuild');
const CONFIGURATION_PATHS = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
];

/** Android grants these at installation, without a prompt. */
const INSTALL_TIME_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'VIBRATE',
  'WAKE_LOCK',
];

/** expo-dev-launcher adds this key, and a build phase that strips it from release builds. */
const DEVELOPMENT_BUILD_KEY = 'NSLocalNetworkUsageDescription';

/** Merges the app's manifest with those of the installed libraries, as Gradle does. */
function listAndroidPrompts(): string[] {
  const elements = [
    path.join(PREBUILD_DIRECTORY, 'android/app'),
    ...Object.keys(lockFile.packages).map((packagePath) =>
      path.join(ROOT_DIRECTORY, packagePath, 'android'),
    ),
  ]
    .map((moduleDirectory) =>
      path.join(moduleDirectory, 'src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(
        /<uses-permission[^>]*android:name="[\w.]*\.(\w+)"[^>]*>/g,
      ),
    ])
    .map(([element, name = '']) => ({
      name,
      isRemoved: element.includes('tools:node="remove"'),
    }));

  const ignoredNames = [
    ...INSTALL_TIME_PERMISSIONS,
    ...elements.filter(({ isRemoved }) => isRemoved).map(({ name }) => name),
  ];
  return [...new Set(elements.map(({ name }) => name))]
    .filter((name) => !ignoredNames.includes(name))
    .sort();
}

function listIosPrompts(): string[] {
  const infoPlist = readFileSync(
    path.join(PREBUILD_DIRECTORY, 'ios/Beatbook/Info.plist'),
    'utf8',
  );
  return [...infoPlist.matchAll(/NS\w+UsageDescription/g)]
    .map(([key]) => key)
    .filter((key) => key !== DEVELOPMENT_BUILD_KEY)
    .sort();
}

rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true });
for (const configurationPath of CONFIGURATION_PATHS) {
  cpSync(
    path.join(FRONTEND_DIRECTORY, configurationPath),
    path.join(PREBUILD_DIRECTORY, configurationPath),
    { recursive: true },
  );
}
runExpo(['prebuild', PREBUILD_DIRECTORY, '--no-install']);

assert.deepEqual(listAndroidPrompts(), [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
]);
assert.deepEqual(listIosPrompts(), [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
]);
console.log('The app asks only for the camera and for location while in use.');
