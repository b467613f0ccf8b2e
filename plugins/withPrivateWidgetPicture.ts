import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

interface Providers {
  provider?: { $: Record<string, string> }[];
}

/**
 * The widget library lets every app read the widget's picture, step titles and all. This closes
 * its provider, and `allowLauncher` in modules/chairnote opens it to the launcher alone.
 */
const withPrivateWidgetPicture: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest) as Providers;
    const others = (application.provider ?? []).filter(({ $ }) => $['android:name'] !== PROVIDER);
    const closed = {
      'android:name': PROVIDER,
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'false',
      'android:grantUriPermissions': 'true',
      'tools:replace': 'android:exported',
    };
    application.provider = [...others, { $: closed }];
    return mod;
  });

export default withPrivateWidgetPicture;
