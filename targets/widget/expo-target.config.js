const { schemes } = require('../../src/constants/theme');

const COLORS = ['text', 'secondary', 'accent', 'good', 'edge', 'brass', 'heroTop', 'heroBottom'];

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'widget',
  name: 'ChairnoteWidget',
  displayName: name,
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups':
      ios.entitlements['com.apple.security.application-groups'],
  },
  // Prefixed, because Xcode makes a symbol of each name and SwiftUI already has `secondary`.
  colors: Object.fromEntries(
    COLORS.map((color) => [
      `theme-${color}`,
      { light: schemes.light[color], dark: schemes.dark[color] },
    ]),
  ),
  images: { emblem: '../../assets/emblem.png' },
});
