import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { serif } from '@/constants/theme';
import { APP_GROUP, WIDGET_NAME } from '@/services/widget/names';

import eas from '../../../eas.json';

const SOURCES = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'src', 'targets'];
const ANDROID = 'android/app/src/main';

/** Apple's upload check asks for a usage text when one of these is linked, used or not. */
const GUARDED_CALLS = {
  Camera: /AVCaptureDevice\.requestAccess|requestAccessForMediaType/,
  LocationWhenInUse: /requestWhenInUseAuthorization/,
  Microphone: /requestRecordPermission|AVAudioRecorder/,
  Motion: /CMMotionActivityManager|CMPedometer/,
  PhotoLibrary: /PHPhotoLibrary[. ]requestAuthorization/,
};

let project;
const read = (file) => readFileSync(resolve(project, file), 'utf8');
const findAll = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const run = (tool, ...args) =>
  execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd: project,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
      EAS_BUILD_IOS_BUILD_NUMBER: '42',
    },
    stdio: 'pipe',
  });
const autolink = (command, platform) =>
  JSON.parse(run('autolinking', command, '-p', platform, '--json'));

const communityLibraries = (platform) =>
  Object.values(autolink('react-native-config', platform).dependencies);
const iosLibraries = () =>
  [
    ...autolink('resolve', 'apple').modules.flatMap(({ pods }) =>
      pods.map((pod) => pod.podspecDir),
    ),
    ...communityLibraries('ios').map(({ root }) => root),
  ]
    .map((folder) => (folder.endsWith('ios') ? folder : join(folder, 'ios')))
    .filter(existsSync);

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'chairnote-prebuild-'));
  for (const source of SOURCES) cpSync(source, join(project, source), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  run('cli', 'prebuild', '--no-install');
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('the iOS project', () => {
  test('embeds the widget, for the oldest iOS that the app runs on', () => {
    const xcode = read('ios/Chairnote.xcodeproj/project.pbxproj');
    expect(xcode).toMatch(/ChairnoteWidget\.appex in Embed Foundation Extensions/);
    expect(new Set(findAll(xcode, /IPHONEOS_DEPLOYMENT_TARGET = "?([\d.]+)/g))).toEqual(
      new Set(['16.4']),
    );
    expect(read('ios/Chairnote/Info.plist')).toMatch(/NSSupportsLiveActivities<\/key>\s*<true/);
  });

  test('gives the widget the build number that EAS gives the app', () => {
    expect(read('ios/Chairnote.xcodeproj/project.pbxproj')).toMatch(
      /CURRENT_PROJECT_VERSION = "?42"?;[^}]*targets\/widget\/Info\.plist/,
    );
  });

  test.each(['Chairnote/Chairnote', '.targets/ChairnoteWidget/generated'])(
    'entitles %s to the app group and nothing else',
    (file) => {
      expect(findAll(read(`ios/${file}.entitlements`), /<(?:key|string)>(.+?)</g)).toEqual([
        'com.apple.security.application-groups',
        APP_GROUP,
      ]);
    },
  );

  test('has every color and image that the widget names', () => {
    const swift = read('targets/widget/Theme.swift') + read('targets/widget/CardView.swift');
    const assets = [
      ...findAll(swift, /Color\("(.+?)"\)/g).map((name) => `${name}.colorset`),
      ...findAll(swift, /Image\("(.+?)"\)/g).map((name) => `${name}.imageset`),
    ];
    expect(assets).toContain('emblem.imageset');
    for (const asset of assets)
      expect(read(`targets/widget/Assets.xcassets/${asset}/Contents.json`)).toContain('universal');
  });

  test('has a text of its own for each guarded call that a library links, and no other', () => {
    const linked = iosLibraries()
      .flatMap((folder) =>
        readdirSync(folder, { recursive: true }).map((name) => join(folder, name)),
      )
      .filter((file) => /\.(swift|mm?)$/.test(file))
      .map(read)
      .join('');
    const needed = Object.keys(GUARDED_CALLS).filter((name) => GUARDED_CALLS[name].test(linked));
    expect(needed).toEqual(['Camera', 'PhotoLibrary']);

    const plist = read('ios/Chairnote/Info.plist');
    expect(findAll(plist, /NS(\w+)UsageDescription<\/key>\s*<string>Chairnote /g)).toEqual(needed);
    // The development launcher's, which a release strips.
    expect(findAll(plist, /NS(\w+)UsageDescription/g)).toEqual([...needed, 'LocalNetwork'].sort());
    expect(read('ios/Chairnote.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('declares that it does not track, and why it reads the app group', () => {
    for (const folder of ['ios/Chairnote', 'targets/widget']) {
      const manifest = read(`${folder}/PrivacyInfo.xcprivacy`);
      expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false/);
    }
    expect(read('ios/Chairnote/PrivacyInfo.xcprivacy')).toContain('1C8F.1');
  });

  test("builds Worklets from source, since Vision Camera's pod includes its headers", () => {
    expect(autolink('resolve', 'apple').configuration.buildFromSource).toContain(
      'react-native-worklets',
    );
  });

  test('links the local modules, and no second camera library', () => {
    const linked = JSON.stringify(autolink('resolve', 'apple').modules);
    expect(linked).toMatch(/ChairnoteModules.*BackupsModule.*LiveActivityModule/);
    expect(linked).not.toContain('expo-camera');
  });
});

describe('the Android project', () => {
  const manifest = () => read(`${ANDROID}/AndroidManifest.xml`);

  test('has the widget and its serif, and the SDK level that the detector needs', () => {
    expect(manifest()).toContain(
      `<receiver android:name=".widget.${WIDGET_NAME}" android:exported="false"`,
    );
    expect(existsSync(join(project, ANDROID, `assets/fonts/${serif.upright}.ttf`))).toBe(true);
    expect(read('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  test('is left out of backups and of transfers to a new phone', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    const [name] = findAll(manifest(), /dataExtractionRules="@xml\/(\w+)"/g);
    const rules = read(`${ANDROID}/res/xml/${name}.xml`);
    for (const way of ['cloud-backup', 'device-transfer']) {
      const [section] = findAll(rules, new RegExp(`<${way}>(.*)</${way}>`, 'gs'));
      expect(findAll(section, /exclude domain="(\w+)"/g)).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    }
  });

  test("removes the service that ML Kit's usage counts leave through", () => {
    expect(manifest()).toMatch(/TransportBackendDiscovery" tools:node="remove"/);
  });

  test("keeps the widget's picture from other apps", () => {
    const [provider] = manifest().match(/<provider[^>]*RNWidgetImageProvider[^>]*>/);
    expect(provider).toContain('android:exported="false"');
    expect(provider).toContain('android:grantUriPermissions="true"');
  });

  test("keeps only the permissions that the app uses, its libraries' included", () => {
    const { modules } = autolink('resolve', 'android');
    expect(JSON.stringify(modules)).toMatch(/LensModule.*WidgetAlarmModule/);
    const libraries = [
      ...modules.flatMap(({ projects = [] }) => projects),
      ...communityLibraries('android').map(({ platforms }) => platforms.android),
    ];
    const merged = libraries
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(read)
      .concat(manifest())
      .join('');
    const removed = findAll(
      merged,
      /<uses-permission android:name="([^"]+)"[^>]* tools:node="remove"/g,
    );
    const kept = findAll(merged, /<uses-permission\s+android:name="([^"]+)"/g).filter(
      (name) => !removed.includes(name),
    );
    expect([...new Set(kept)].sort()).toEqual(
      ['CAMERA', 'INTERNET', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'].map(
        (name) => `android.permission.${name}`,
      ),
    );
  });
});

test('only the practice build has the practice services bundled', () => {
  const profiles = Object.entries(eas.build).map(([name, { env }]) => [
    name,
    env?.CHAIRNOTE_SERVICES,
  ]);
  expect(profiles).toEqual([
    ['development', undefined],
    ['practice', 'dev/chosen'],
    ['preview', undefined],
    ['production', undefined],
  ]);
});
