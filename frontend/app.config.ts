import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.beatbook.app';
const BRAND_COLOR = '#7F1B21';
const ANDROID_FIREBASE_FILE = './google-services.json';
const IOS_FIREBASE_FILE = './GoogleService-Info.plist';

/** Available at run time as `Constants.expoConfig.extra`. */
export interface BuildSettings {
  apiUrl: string;
  hasAndroidMapsKey: boolean;
  hasFirebaseFiles: boolean;
}

function getApiUrl(): string {
  const apiUrl = String(process.env.EXPO_PUBLIC_API_URL ?? '');
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's HTTPS address, such as https://api.example.com; received "${apiUrl}"`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

function checkFirebaseFiles(projectRoot: string): boolean {
  const missingFiles = [ANDROID_FIREBASE_FILE, IOS_FIREBASE_FILE].filter(
    (file) => !existsSync(path.join(projectRoot, file)),
  );
  if (missingFiles.length === 1) {
    throw new Error(
      `Crashlytics needs both Firebase files; ${missingFiles.join()} is missing`,
    );
  }
  return missingFiles.length === 0;
}

export default function createAppConfig({
  projectRoot,
  config,
}: ConfigContext): ExpoConfig {
  const androidMapsKey = String(process.env.GOOGLE_MAPS_ANDROID_API_KEY ?? '');
  const hasFirebaseFiles = checkFirebaseFiles(projectRoot);
  const extra: BuildSettings = {
    apiUrl: getApiUrl(),
    hasAndroidMapsKey: androidMapsKey !== '',
    hasFirebaseFiles,
  };

  return {
    name: 'Beatbook',
    slug: 'beatbook',
    scheme: 'beatbook',
    version: config.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      googleServicesFile: hasFirebaseFiles ? IOS_FIREBASE_FILE : undefined,
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      googleServicesFile: hasFirebaseFiles ? ANDROID_FIREBASE_FILE : undefined,
    },
    plugins: [
      'expo-router',
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: BRAND_COLOR,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Beatbook uses your location while it is open, to mark attendance, show the nearest shops and pin new stores.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Beatbook uses the camera when you add a photo to an insight or a new store.',
          photosPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
      // Firebase is always autolinked, and its pods do not install with static linkage.
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
      ['./plugins/withAsyncStorageSize', { sizeMb: 100 }],
      ...(hasFirebaseFiles
        ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
        : []),
    ],
  };
}
