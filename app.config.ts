import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Chairnote',
  slug: 'chairnote',
  scheme: 'chairnote',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.chairnote' },
  android: { package: 'app.chairnote' },
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false, asyncRoutes: { web: 'production' } }]],
};

export default config;
