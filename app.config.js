const path = require('node:path');

const TEAL = '#0A7EA4';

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
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: TEAL,
    icon: resolveAsset('icon.png'),
    extra: { apiUrl: process.env.API_URL ?? '' },
    ios: {
      bundleIdentifier: 'com.chalkbid.app',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: 'com.chalkbid.app',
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
      'expo-localization',
    ],
  };
};
