import type { ExpoConfig } from 'expo/config';

/** A development build may use plain HTTP, and installs beside a real diary rather than over it. */
const development = process.env.APP_VARIANT === 'development';
const appId = `org.videodiary.${development ? 'dev' : 'app'}`;

const colours = { light: '#F7F4EE', dark: '#121917', accent: '#1F6B5E' };

const config: ExpoConfig = {
  name: development ? 'Video Diary Dev' : 'Video Diary',
  slug: 'video-diary',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'To back up your diary to a server on this network.',
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive.png',
      monochromeImage: './assets/monochrome.png',
      backgroundColor: colours.accent,
    },
  },
  plugins: [
    // First in the list is last to run, so it sees what the others add.
    './plugins/withoutUnusedPermissions',
    ['./plugins/withCleartext', { development }],
    ['expo-dev-client', { addGeneratedScheme: development }],
    [
      'expo-camera',
      {
        cameraPermission: 'To record the video of your diary entries.',
        microphonePermission: 'To record your voice in your diary entries.',
        // On Android this holds only because package.json has the module built from source.
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'To unlock your diary.' }],
    // Its rules also keep the diary out of phone-to-phone transfers, which ignore `allowBackup`.
    'expo-secure-store',
    ['expo-notifications', { icon: './assets/notification.png', color: colours.accent }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: colours.light,
        dark: { image: './assets/splash.png', backgroundColor: colours.dark },
      },
    ],
    'react-native-quick-crypto',
  ],
};

export default config;
