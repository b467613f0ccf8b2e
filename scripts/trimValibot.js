const path = require('node:path');

const { buildSync } = require('esbuild');

const expo = require('@expo/metro-config/babel-transformer');

const USED_PARTS = path.join('src', 'types', 'stored', 'valibot.ts');

const trimmed = () =>
  buildSync({
    entryPoints: [path.join(__dirname, '..', USED_PARTS)],
    bundle: true,
    format: 'esm',
    write: false,
  }).outputFiles[0].text;

/** Expo's transformer. Metro does not shake trees, so esbuild first drops the unused parts of valibot. */
module.exports = {
  transform: (file) =>
    expo.transform(file.filename.endsWith(USED_PARTS) ? { ...file, src: trimmed() } : file),
  getCacheKey: expo.getCacheKey,
};
