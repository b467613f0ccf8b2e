import fc from 'fast-check';

import { mergeScanOrder } from '@/engine/result/scanOrder';

const day = (number) => new Date(Date.UTC(2027, 0, number)).toISOString();
const scansOn = (phone, days) =>
  days.map((number, index) => ({ id: `${phone}${index + 1}`, createdAt: day(number) }));

test.each([
  ['true clocks interleave by date', [2, 6], [1, 4], 'old1 new1 old2 new2'],
  ['a scan dated ahead stays behind the one after it', [6], [400, 4], 'old1 old2 new1'],
  ['a scan dated ahead is no newer than its export', [6], [1, 400], 'old1 old2 new1'],
  ['this phone’s own wrong date moves nothing', [400, 3], [4], 'new1 new2 old1'],
])('%s', (_name, ownDays, importedDays, order) => {
  const merged = mergeScanOrder(scansOn('new', ownDays), scansOn('old', importedDays), day(5));
  expect(merged.join(' ')).toBe(order);
});

test('whatever the clocks said, each phone’s order survives an import and a later one', () => {
  const anyDay = fc.integer({ min: 1, max: 12 });
  const anyDays = fc.array(anyDay, { maxLength: 6 });
  const holds = (ownDays, firstDays, laterDays, firstExport, secondExport) => {
    const own = scansOn('new', ownDays);
    const old = scansOn('old', [...firstDays, ...laterDays]);
    const merged = mergeScanOrder(own, old.slice(0, firstDays.length), day(firstExport)).map((id) =>
      [...own, ...old].find((scan) => scan.id === id),
    );
    const order = mergeScanOrder(merged, old, day(secondExport));
    expect(order.filter((id) => id.startsWith('new'))).toEqual(own.map(({ id }) => id));
    expect(order.filter((id) => id.startsWith('old'))).toEqual(old.map(({ id }) => id));
  };
  fc.assert(fc.property(anyDays, anyDays, anyDays, anyDay, anyDay, holds), { seed: 10 });
});
