import { existsSync, readdirSync, readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { BLANK_CARD } from '@/engine/widget/cards';
import { runActivity } from '@/engine/widget/runActivity';
import { routineSnapshot } from '@/engine/widget/snapshot';
import { APP_GROUP, APP_SCHEME, WIDGET_NAME } from '@/services/widget/names';

import { nativeModules } from '../../support/nativeModules';
import { routineOf, runOver, step } from '../../support/routines';

registerDynamicLanguage({ swift });

const read = (file) => readFileSync(file, 'utf8');
const nativeFiles = ['targets', 'modules'].flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.(swift|kt)$/.test(file))
    .map((file) => `${folder}/${file}`),
);
const swiftFiles = nativeFiles.filter((file) => file.endsWith('.swift'));
const allSwift = swiftFiles.map(read).join('\n');

/** The parser marks a token that it had to invent by giving it no width. */
const faultsIn = (node) =>
  node.kind() === 'ERROR' || node.text() === ''
    ? [`line ${node.range().start.line + 1}: ${node.kind()}`]
    : node.children().flatMap(faultsIn);

function fieldsOf(struct) {
  const rule = { kind: 'class_declaration', regex: `^struct ${struct}:` };
  const body = parse('swift', allSwift).root().find({ rule }).field('body');
  return body
    .children()
    .filter((member) => member.kind() === 'property_declaration')
    .map((member) =>
      member
        .text()
        .match(/^let (\w+): (.+)$/)
        .slice(1),
    );
}

/** Fails unless Swift's JSONDecoder would read all of this value as the named type. */
function expectDecodable(value, type) {
  const plain = { String: 'string', Bool: 'boolean', Double: 'number' }[type];
  if (plain) return expect(typeof value).toBe(plain);
  if (type === 'Int') return expect(Number.isInteger(value)).toBe(true);
  if (type.startsWith('[')) {
    expect(value).not.toHaveLength(0);
    return value.forEach((item) => expectDecodable(item, type.slice(1, -1)));
  }
  const fields = fieldsOf(type);
  expect(Object.keys(value).sort()).toEqual(fields.map(([name]) => name).sort());
  fields.forEach(([name, fieldType]) => expectDecodable(value[name], fieldType));
}

test.each(swiftFiles)('%s parses', (file) => {
  expect(faultsIn(parse('swift', read(file)).root())).toEqual([]);
});

test.each(['struct A { let b: }', 'func a() { b(1 }'])('the parser does refuse "%s"', (source) => {
  expect(faultsIn(parse('swift', source).root())).not.toEqual([]);
});

test('Swift decodes exactly the fields that TypeScript sends', () => {
  const steps = [step('Wash')];
  const snapshot = routineSnapshot(routineOf(steps), null);
  expectDecodable({ ...snapshot, entries: snapshot.entries.slice(0, 1) }, 'WidgetSnapshot');
  expectDecodable(runActivity(routineOf(steps), runOver(steps)), 'RunActivity');
});

test.each(['RunAttributes', 'SnapshotFile'])('the app and the widget declare %s alike', (name) => {
  expect(read(`targets/widget/${name}.swift`)).toBe(read(`modules/chairnote/ios/${name}.swift`));
});

test('the defaults, which iOS backs up, are touched only to remove the old snapshot', () => {
  expect(allSwift.match(/UserDefaults.*/g)).toEqual([
    expect.stringContaining('.removeObject(forKey: "widgetSnapshot")'),
  ]);
});

test('the provider that we close, and open to the launcher, is the one in the Android library', () => {
  const manifest = read(
    'node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml',
  );
  const [, name] = manifest.match(/<provider\s+android:name="(.+)"/);
  const [, authority] = manifest.match(/android:authorities="\$\{applicationId\}(.+)"/);
  const plugin = read('plugins/withPrivateWidgetPicture.ts');
  expect(plugin).toContain(`'${manifest.match(/package="(.+)"/)[1]}${name}'`);
  expect(plugin).toContain(`}${authority}'`);
  expect(read(nativeFiles.find((file) => file.endsWith('WidgetPictureModule.kt')))).toContain(
    `}${authority}"`,
  );
});

test('Swift uses the same names and blank card as TypeScript', () => {
  for (const text of [
    `appGroup = "${APP_GROUP}"`,
    `kind: "${WIDGET_NAME}"`,
    `title: "${BLANK_CARD.title}", detail: "${BLANK_CARD.detail}"`,
  ])
    expect(allSwift).toContain(text);
});

test('each link leads to a route', () => {
  const links = [...allSwift.matchAll(/"(\w+):\/\/\/([\w-]+)"/g)];
  expect(links).not.toHaveLength(0);
  for (const [, scheme, route] of links) {
    expect(scheme).toBe(APP_SCHEME);
    expect([`app/${route}.tsx`, `app/(tabs)/${route}.tsx`].filter(existsSync)).toHaveLength(1);
  }
});

test('the stand-ins for the local modules have the functions that Swift and Kotlin declare', () => {
  const declared = nativeFiles.map(read).flatMap((source) => {
    const name = source.match(/\bName\("(\w+)"\)/)?.[1];
    return [...source.matchAll(/Function\("(\w+)"\)/g)].map(([, call]) => `${name}.${call}`);
  });
  const faked = Object.entries(nativeModules)
    .filter(([name]) => name.startsWith('Chairnote'))
    .flatMap(([name, calls]) => Object.keys(calls).map((call) => `${name}.${call}`));
  expect(faked.sort()).toEqual(declared.sort());
});
