import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const MICROPHONE_PERMISSION = 'Primed uses the microphone while you dictate a question.';

const config: ExpoConfig = {
  name: 'Primed',
  slug: 'primed',
  scheme: 'primed',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: 'app.primed.perfusion',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Replaces the default, which allows cleartext HTTP to any host. The dev API is on the local network.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Primed connects to its server when that server is on your local network.',
      // Without it, iOS terminates the app when Save Image is chosen in the share sheet.
      NSPhotoLibraryAddUsageDescription: 'Primed adds a photo to your library when you choose Save Image.',
    },
  },
  android: {
    package: 'app.primed.perfusion',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptiveIconForeground.png',
      monochromeImage: './src/assets/adaptiveIconForeground.png',
      backgroundImage: './src/assets/adaptiveIconBackground.png',
    },
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.WAKE_LOCK',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './src/assets/splashIcon.png',
        imageWidth: 112,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#0D0D0D' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Primed uses the camera to photograph a circuit, a cannula, equipment or a document.',
        photosPermission: 'Primed attaches the photos that you choose to a question, a note or a team item.',
        // `false` would also remove RECORD_AUDIO, which dictation needs.
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        speechRecognitionPermission:
          'Primed turns your dictation into text on this phone. Audio never leaves it.',
      },
    ],
    [
      'expo-build-properties',
      {
        // Below Android 10, the camera would need the blocked WRITE_EXTERNAL_STORAGE.
        android: { minSdkVersion: 29 },
        // Without the scene life cycle, an app built with Xcode 27 crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    'expo-sqlite',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-pdf',
  ],
};

/** The app is in English, but Android would mirror its layout on a phone set to a right-to-left language. */
function withLeftToRightLayout(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });
}

export default withLeftToRightLayout(config);
