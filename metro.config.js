const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { unpackFaceModels } = require('./scripts/faceModels');
const { writeUsedIcons } = require('./scripts/usedIcons');

const config = getDefaultConfig(__dirname);

// On two cores Metro would use only one.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(availableParallelism(), 4));

// SQLite in the browser, and the face model on phones.
config.resolver.assetExts.push('wasm', 'tflite');
unpackFaceModels();

// What the scripts write must not refresh the running app.
config.resolver.blockList.push(
  ...['dist', 'shots', '.cache'].map(
    (folder) => new RegExp(`^${path.join(__dirname, folder, '/').replace(/\W/g, '\\$&')}`),
  ),
);

const isExport = process.env.NODE_ENV === 'production';
const standIns = process.env.CHAIRNOTE_SERVICES;
const aliases = new Map();
// Stand-ins are chosen here, at build time, so a release bundle holds none of their code.
if (standIns) aliases.set('@/services/chosen', path.resolve(__dirname, standIns));
// The development server keeps the whole set, so a new icon shows at once.
if (isExport) aliases.set('@expo/vector-icons/Ionicons', writeUsedIcons(['app', 'src', 'dev']));
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, aliases.get(name) ?? name, platform);

config.transformer.babelTransformerPath = require.resolve('./scripts/trimValibot');

// A module runs when it is first used, not at launch. Metro cannot put off a default import, which
// would start all of react-native-web, so on the web Babel's lazyImports does it.
config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: { experimentalImportSupport: platform !== 'web', inlineRequires: true },
});

// An export inlines this address, and Metro's cache would otherwise keep an earlier one.
if (isExport) config.cacheVersion += process.env.EXPO_PUBLIC_COACH_URL ?? '';

module.exports = config;
