import { screen } from '@testing-library/react-native';

import { given, goTo, openHome } from '../../support/app';
import { beginPracticeScan } from '../../support/scan';
import { DRAWINGS } from '../../support/drawings';

for (const name of DRAWINGS) jest.dontMock(`@/components/drawings/${name}`);

/** What a browser forgives, while a phone rejects it or hides it from VoiceOver. */
function findFaults(node, ancestors = []) {
  if (typeof node === 'string')
    return ancestors.some(({ type }) => type === 'Text') ? [] : [`"${node}" is outside a Text`];
  const { d, accessibilityLabel, onClick, onChangeText } = node.props;
  const faults = [
    /NaN|Infinity|undefined/.test(d ?? '') && `Android cannot draw the path ${d}`,
    (onClick || onChangeText) &&
      ancestors.some(({ props }) => props.accessible) &&
      `${accessibilityLabel} is inside another accessible element`,
  ];
  const below = (node.children ?? []).flatMap((child) => findFaults(child, [...ancestors, node]));
  return [...faults.filter(Boolean), ...below];
}

test('the main screens hold nothing that only a browser accepts', async () => {
  await openHome();
  await given('givenPro');
  const scanId = await given('givenScan');
  await given('givenRoutine', { done: 2 });
  await given('givenMessages', 2);
  await given('givenRun');
  const tabs = ['/routine', '/history', '/coach', '/settings'];
  for (const route of [...tabs, `/result/${scanId}`, '/paywall', '/guided-run', '/scan'])
    await goTo(route);
  await beginPracticeScan();
  // Every screen that he has passed through is still mounted.
  expect(screen.getByText('Why this family', { includeHiddenElements: true })).toBeTruthy();
  expect(findFaults(screen.toJSON())).toEqual([]);
});
