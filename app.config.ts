import type { ExpoConfig } from 'expo/config';
import * as z from 'zod';
import { version } from './package.json';

// The .invalid domain is reserved and never resolves, so nothing can be sent there.
const UNSET_SERVER_URL = 'https://unset.invalid';

const environmentSchema = z
  .object({
    SERVER_URL: z
      .url({ protocol: /^https$/, error: 'must be the https URL of the sync server' })
      .default(UNSET_SERVER_URL),
    GOOGLE_WEB_CLIENT_ID: z.string().default(''),
    BUILD_NUMBER: z.coerce.number('must be a positive integer').int().positive().default(1),
  })
  .refine(
    (settings) => settings.SERVER_URL === UNSET_SERVER_URL || settings.GOOGLE_WEB_CLIENT_ID !== '',
    'GOOGLE_WEB_CLIENT_ID is required when SERVER_URL is set',
  );

const environment = environmentSchema.safeParse(process.env);
if (!environment.success) {
  throw new Error(
    `Invalid build settings (see docs/phone.md):\n${z.prettifyError(environment.error)}`,
  );
}

if (environment.data.SERVER_URL === UNSET_SERVER_URL) {
  console.warn('SERVER_URL is not set: this build works for a guest, and cannot sign in.');
}

const APPLICATION_ID = 'com.tallytent.app';

const config: ExpoConfig = {
  name: 'Tallytent',
  slug: 'tallytent',
  scheme: 'tallytent',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(environment.data.BUILD_NUMBER),
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: environment.data.BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIcon.png',
      monochromeImage: './assets/adaptiveIcon.png',
      backgroundColor: '#0F766E',
    },
    // The template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.VIBRATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    // Built with Xcode 27 or later, an app without the UIScene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The text is English. On a right-to-left phone Android would mirror the layout, keypad included.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/logo.png', backgroundColor: '#08181A' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: {
    serverUrl: environment.data.SERVER_URL.replace(/\/$/, ''),
    googleWebClientId: environment.data.GOOGLE_WEB_CLIENT_ID,
  },
};

export default config;
