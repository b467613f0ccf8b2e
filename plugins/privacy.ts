import type { ExpoConfig } from 'expo/config';

/** Permissions that the template or a library would merge into the Android manifest. */
export const UNUSED_PERMISSIONS = [
  // Expo's template, expo-file-system and expo-image-picker
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // LiteRT's GPU library names no SDK level, so the manifest merger takes it for a very old one.
  'android.permission.READ_PHONE_STATE',
  // expo-secure-store's biometric library
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // The widget's WorkManager
  'android.permission.FOREGROUND_SERVICE',
  // expo-notifications: push, the install referrer, and each launcher's icon badge
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The options of expo-image-picker's plugin, which writes them for the whole app. */
export const PERMISSION_TEXTS = {
  cameraPermission:
    'Chairnote uses the camera to measure your face shape, and for photos of your haircuts. They stay on this phone.',
  // Never shown: the system's picker needs no permission. Apple refuses an upload without this
  // text, because the library links the call that would ask.
  photosPermission:
    'Chairnote sees only the haircut photos that you pick. They stay on this phone.',
  // Vision Camera reaches the microphone only through the camera's own calls, which the text
  // above covers. Apple asks for this one when a library links the audio recording calls.
  microphonePermission: false,
};

// Apple's reason codes: the app's own files, its own and its widget's settings, timing events
// inside the app, and checking for room before a write.
const API_REASONS = {
  FileTimestamp: ['C617.1'],
  UserDefaults: ['CA92.1', '1C8F.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

/** What Cloud Coach sends once he turns it on: the question with step titles, and a random ID. */
const CLOUD_COACH_DATA = ['OtherUserContent', 'DeviceID'];

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: CLOUD_COACH_DATA.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
