// Plain JavaScript, because Metro's configuration runs it, on EAS as well as here.
const { Buffer } = require('node:buffer');
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { runInNewContext } = require('node:vm');

const { buildSync } = require('esbuild');
const { createFont } = require('fonteditor-core');

const ROOT = join(__dirname, '..');
const FOLDER = join(ROOT, 'assets/icon-font');

const ICON_SET = `import createIconSet from '@expo/vector-icons/createIconSet';
export default createIconSet(require('./glyphs.json'), 'ionicons', require('./icons.ttf'));
`;

/** The icon set's own `glyphMap` and `font`. Nothing is drawn, so it runs without React Native. */
function loadIonicons() {
  const [{ text }] = buildSync({
    entryPoints: [require.resolve('@expo/vector-icons/Ionicons')],
    bundle: true,
    format: 'cjs',
    loader: { '.js': 'jsx', '.ttf': 'base64' },
    external: ['react', 'react-native', 'expo-font'],
    write: false,
  }).outputFiles;
  const peers = { react: require('react'), 'react-native': require('react-native-web') };
  const loaded = { module: {}, require: (name) => peers[name] ?? {} };
  runInNewContext(text, loaded);
  const { glyphMap, font } = loaded.module.exports.default;
  return { glyphMap, font: Buffer.from(font.ionicons, 'base64') };
}

function quotedWordsIn(folder) {
  return readdirSync(join(ROOT, folder), { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .flatMap(
      (name) =>
        readFileSync(join(ROOT, folder, name), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
    );
}

/**
 * Ionicons, cut down to the names that are quoted anywhere in these folders.
 * @param {string[]} folders
 */
function usedIcons(folders) {
  const { glyphMap, font } = loadIonicons();
  const quoted = new Set(folders.flatMap(quotedWordsIn));
  const glyphs = Object.fromEntries(Object.entries(glyphMap).filter(([name]) => quoted.has(name)));
  const subset = createFont(font, { type: 'ttf', subset: Object.values(glyphs) });
  return { glyphs, font: subset.write({ type: 'ttf' }) };
}

/**
 * Writes them into assets/icon-font as an icon set, and gives the path of its module.
 * @param {string[]} folders
 */
function writeUsedIcons(folders) {
  const { glyphs, font } = usedIcons(folders);
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(join(FOLDER, '.gitignore'), '*');
  writeFileSync(join(FOLDER, 'glyphs.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
  writeFileSync(join(FOLDER, 'icons.ttf'), font);
  writeFileSync(join(FOLDER, 'index.js'), ICON_SET);
  return join(FOLDER, 'index.js');
}

module.exports = { usedIcons, writeUsedIcons };
