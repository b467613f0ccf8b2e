import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const BACKEND_LIST = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * On Android, ML Kit hands its usage counts to Google's transport library, which finds its server
 * through this service and drops every event without it. iOS has no such switch.
 */
const withoutUsageLogging: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const others = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== BACKEND_LIST,
    );
    const removal = { 'android:name': BACKEND_LIST, 'tools:node': 'remove' };
    application.service = [...others, { $: removal }];
    return mod;
  });

export default withoutUsageLogging;
