const path = require('node:path');

const TEAL = '#0A7EA4';
const CAMERA_PERMISSION = 'Chalkbid uses the camera to take photos of your jobs and tools.';
const PHOTOS_PERMISSION = 'Chalkbid uses the photos you choose for your jobs, tools and logo.';

/** dev/ reuses this config from its own project root, so asset paths are made relative to it. */
module.exports = ({ projectRoot }) => {
  const resolveAsset = (fileName) =>
    `./${path.relative(projectRoot, require.resolve(`./assets/${fileName}`))}`;

  return {
    name: 'Chalkbid',
    slug: 'chalkbid',
    scheme: 'chalkbid',
    version: require('./package.json').version,
    description: 'Jobs, estimates and tools for small trade businesses.',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    primaryColor: TEAL,
    icon: resolveAsset('icon.png'),
    extra: { apiUrl: process.env.API_URL ?? '' },
    ios: {
      bundleIdentifier: 'com.chalkbid.app',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // On a sideways iPhone, the keyboard, header and footer leave no room for a form's fields.
        UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: 'com.chalkbid.app',
      // Expo's template and libraries declare these, but the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
        'android.permission.ACCESS_WIFI_STATE',
      ],
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        monochromeImage: resolveAsset('adaptive-icon.png'),
        backgroundColor: TEAL,
      },
    },
    web: { output: 'single', favicon: require.resolve('./assets/logo.png'), themeColor: TEAL },
    plugins: [
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        {
          image: resolveAsset('logo.png'),
          imageWidth: 112,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#1C1C1E' },
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      // The app is in English, so its layout must not be mirrored for the device's language.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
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
      'expo-iap',
    ],
  };
};
