import type { ExpoConfig } from 'expo/config';

const { env } = process;
const APP_ID = env.APP_ID || 'app.pickup.basketball';
const serverUrl = env.PUBLIC_URL?.replace(/\/+$/, '');
// Phones only open links in the app for an https host that serves the two well-known files.
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).host : undefined;
const LINK_PATHS = ['/i/', '/claim/', '/app/'];

const CAMERA = 'Pickup uses the camera to scan a friend’s QR code and to capture highlights.';
const MICROPHONE = 'Pickup records sound with the highlight videos you capture.';

const config: ExpoConfig = {
  name: 'Pickup',
  slug: 'pickup',
  scheme: 'pickup',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: env.APPLE_TEAM_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#000000' },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/icon.png', lang: 'en', themeColor: '#000000' },
  experiments: { baseUrl: env.WEB_BASE_PATH },
  extra: { serverUrl, hasAndroidMapKey: Boolean(env.GOOGLE_MAPS_ANDROID_KEY) },
  plugins: [
    'expo-router',
    'expo-web-browser',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: '#000000' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: MICROPHONE }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Pickup uses the photos and videos you choose for your card and posts.',
        cameraPermission: CAMERA,
        microphonePermission: MICROPHONE,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Pickup uses your location to find courts near you. It is never stored.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY }],
  ],
};

export default config;
