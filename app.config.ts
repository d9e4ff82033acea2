import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import type { BuildSettings, GoogleClientIds } from './src/services/native/buildSettings';

const APPLICATION_ID = 'app.stowmap';
const CAMERA_PERMISSION =
  'Stowmap uses the camera to photograph your things and to scan the labels on your boxes.';
const PHOTOS_PERMISSION = 'Stowmap adds the photos that you choose to your items and boxes.';

/** Absolute, because the project in dev/ shares this configuration. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

function readGoogleClientIds(): GoogleClientIds | undefined {
  const webClientId = process.env.GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.GOOGLE_IOS_CLIENT_ID;
  if (webClientId && iosClientId) return { webClientId, iosClientId };
  if (webClientId || iosClientId) {
    throw new Error('Set both GOOGLE_WEB_CLIENT_ID and GOOGLE_IOS_CLIENT_ID, or neither');
  }
  return undefined;
}

function listGooglePlugins(clientIds?: GoogleClientIds): NonNullable<ExpoConfig['plugins']> {
  if (!clientIds) return [];
  const iosUrlScheme = clientIds.iosClientId.split('.').reverse().join('.');
  return [['react-native-nitro-google-signin', { iosUrlScheme }]];
}

const buildSettings: BuildSettings = {
  apiUrl: process.env.API_URL ?? 'http://localhost:8080',
  googleClientIds: readGoogleClientIds(),
};

const config: ExpoConfig = {
  name: 'Stowmap',
  slug: 'stowmap',
  version,
  scheme: 'stowmap',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon-monochrome.png'),
      backgroundColor: '#1C211E',
    },
    // Expo's template and libraries declare these, and the app does not use them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    'expo-localization',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    // The plugin's Android backup rules would leave the inventory out of a move to a new phone.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash.png'),
        imageWidth: 200,
        backgroundColor: '#E9ECE7',
        dark: { image: getAssetPath('adaptive-icon.png'), backgroundColor: '#141715' },
      },
    ],
    ...listGooglePlugins(buildSettings.googleClientIds),
  ],
  extra: buildSettings,
};

export default config;
