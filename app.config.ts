import type { ExpoConfig } from 'expo/config'

const APPLICATION_ID = 'app.freshreps'
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1
const BACKGROUND_COLOR = '#121212'

const videoBaseUrl = process.env.EXPO_PUBLIC_VIDEO_BASE_URL
if (!videoBaseUrl?.startsWith('https://') || !URL.canParse(videoBaseUrl)) {
  throw new Error(
    `EXPO_PUBLIC_VIDEO_BASE_URL must be the https:// URL of the published media/videos/ directory, but is ${
      videoBaseUrl ? `"${videoBaseUrl}"` : 'not set'
    }. See docs/releasing.md, or use "npm run dev" for development.`,
  )
}

const config: ExpoConfig = {
  name: 'Freshreps',
  slug: 'freshreps',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/branding/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    permissions: ['android.permission.health.WRITE_EXERCISE'],
    adaptiveIcon: {
      foregroundImage: './assets/branding/adaptive-icon.png',
      monochromeImage: './assets/branding/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@bacons/apple-targets',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthUpdateUsageDescription: 'Freshreps adds the workouts and stretch sessions that you finish to Health.',
        NSHealthShareUsageDescription:
          'Freshreps shows your heart rate and active energy during a workout with your Apple Watch.',
      },
    ],
    'react-native-health-connect',
    // Health Connect requires Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    './plugins/with-data-extraction-rules.cjs',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-splash-screen',
      { image: './assets/branding/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
}

export default config
