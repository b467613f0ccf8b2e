const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { unpackFaceModels } = require('./scripts/faceModels');

const config = getDefaultConfig(__dirname);

// SQLite in the browser, and the face model on phones.
config.resolver.assetExts.push('wasm', 'tflite');
unpackFaceModels();

// What the scripts write must not refresh the running app.
config.resolver.blockList.push(
  ...['dist', 'shots', '.cache'].map(
    (folder) => new RegExp(`^${path.join(__dirname, folder, '/').replace(/\W/g, '\\$&')}`),
  ),
);

const standIns = process.env.CHAIRNOTE_SERVICES;
config.resolver.resolveRequest = (context, name, platform) => {
  // Stand-ins are chosen here, at build time, so a release bundle holds none of their code.
  const isSwapped = standIns && name === '@/services/chosen';
  return context.resolveRequest(
    context,
    isSwapped ? path.resolve(__dirname, standIns) : name,
    platform,
  );
};

config.transformer.babelTransformerPath = require.resolve('./scripts/trimValibot');

// A module runs when it is first used, not at launch. Metro cannot put off a default import, which
// would start all of react-native-web, so on the web Babel's lazyImports does it.
config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: { experimentalImportSupport: platform !== 'web', inlineRequires: true },
});

// An export inlines this address, and Metro's cache would otherwise keep an earlier one.
if (process.env.NODE_ENV === 'production') {
  config.cacheVersion += process.env.EXPO_PUBLIC_COACH_URL ?? '';
}

module.exports = config;
