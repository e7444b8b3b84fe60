import type { ExpoConfig } from 'expo/config';
import enPermissions from './assets/locales/en.json';
import { version } from './package.json';

const APP_ID = 'app.quanh';
const BRAND_COLOR = '#0A62D6';
const REQUIRED_SETTINGS = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_MAPBOX_TOKEN'] as const;
const LINK_PATHS = ['/sign-in', '/p/', '/w/'];

/** Apple's data types, all linked to the user and used for the app's own functions alone. */
const COLLECTED_DATA_TYPES = [
  'PreciseLocation',
  'EmailAddress',
  'Name',
  'UserID',
  'PhotosorVideos',
  'OtherUserContent',
  'CrashData',
];

const REQUIRED_REASON_APIS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

interface BuildOptions {
  /** The path from the Expo project root to this directory. */
  rootPath: string;
  apiUrl: string | undefined;
}

export function buildAppConfig({ rootPath, apiUrl }: BuildOptions): ExpoConfig {
  const getBrandFile = (name: string): string => `${rootPath}/assets/brand/${name}.png`;
  const linkHosts = apiUrl?.startsWith('https:') ? [new URL(apiUrl).host] : [];
  const permissions = enPermissions.ios;
  return {
    name: 'Quanh',
    slug: 'quanh',
    scheme: 'quanh',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getBrandFile('icon'),
    locales: { en: `${rootPath}/assets/locales/en.json`, vi: `${rootPath}/assets/locales/vi.json` },
    ios: {
      bundleIdentifier: APP_ID,
      usesAppleSignIn: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
        NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(
          ([category, reason]) => ({
            NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
            NSPrivacyAccessedAPITypeReasons: [reason],
          }),
        ),
      },
    },
    android: {
      package: APP_ID,
      // Private zones and drafts stay on the phone, out of cloud backups.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getBrandFile('adaptive-foreground'),
        monochromeImage: getBrandFile('adaptive-monochrome'),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'RECORD_AUDIO',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
      ].map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
    },
    plugins: [
      '@maplibre/maplibre-react-native',
      '@react-native-community/datetimepicker',
      'expo-apple-authentication',
      'expo-background-task',
      [
        'expo-camera',
        {
          cameraPermission: permissions.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: permissions.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'vi'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: permissions.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: getBrandFile('notification-icon'), color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getBrandFile('splash-light'),
          imageWidth: 200,
          backgroundColor: '#F4F2ED',
          dark: { image: getBrandFile('splash-dark'), backgroundColor: '#14161F' },
        },
      ],
    ],
  };
}

/** A development build holds no bundle. It loads dev/phone, which needs neither setting. */
export default function getAppConfig(): ExpoConfig {
  const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
  const missingSettings = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
  if (missingSettings.length > 0 && !isDevelopmentBuild)
    throw new Error(`Missing settings: ${missingSettings.join(', ')}`);
  return buildAppConfig({ rootPath: '.', apiUrl: process.env.EXPO_PUBLIC_API_URL });
}
