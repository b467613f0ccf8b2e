import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { PERMISSION_TEXTS, PRIVACY_MANIFEST, UNUSED_PERMISSIONS } from './plugins/privacy';
import { schemes, serif } from './src/constants/theme';
import { APP_GROUP, APP_SCHEME, WIDGET_NAME } from './src/services/widget/names';

const APP_ID = 'app.chairnote';

const androidWidget: WithAndroidWidgetsParams = {
  fonts: [`./node_modules/@expo-google-fonts/newsreader/500Medium/${serif.upright}.ttf`],
  widgets: [
    {
      name: WIDGET_NAME,
      description: "Today's progress and your next step.",
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal',
      previewImage: './assets/widget-preview.png',
    },
  ],
};

// Android's date and time dialogs would be the system theme's teal.
const accent = { light: schemes.light.accent };
const androidPickers = {
  datePicker: { colorAccent: accent },
  timePicker: { headerBackground: accent, numbersSelectorColor: accent },
};

const config: ExpoConfig = {
  name: 'Chairnote',
  slug: 'chairnote',
  scheme: APP_SCHEME,
  version: '1.1.1',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // EAS sets the app's own number, but the widget's comes only from here, and they must match.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    infoPlist: {
      NSSupportsLiveActivities: true,
    },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: schemes.dark.page,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    // Plugins edit a file from last to first, so this one comes before the one that it undoes.
    './plugins/withoutPush.ts',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: schemes.light.accent }],
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: schemes.dark.page },
    ],
    ['expo-image-picker', PERMISSION_TEXTS],
    ['@react-native-community/datetimepicker', { android: androidPickers }],
    // The face detector needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    '@bacons/apple-targets',
    ['react-native-android-widget', androidWidget],
    './plugins/withoutBackups.ts',
    './plugins/withoutUsageLogging.ts',
    './plugins/withPrivateWidgetPicture.ts',
  ],
};

export default config;
