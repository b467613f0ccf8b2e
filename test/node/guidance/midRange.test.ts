import { families } from '@/data/families';
import { POPULATION } from '@/data/scan/calibration';
import { explainStyle } from '@/engine/guidance/reason';

const { length, jaw, forehead, chin } = POPULATION;
const midRange = {
  lengthToWidth: length.mean,
  jawToCheek: jaw.mean,
  foreheadToJaw: forehead.mean,
  chinAngle: chin.mean,
};

test('no reason gives a mid-range face a trait that its scales do not show', () => {
  const lines = Object.values(families).flatMap(({ id, haircutIds, beardIds }) =>
    [...haircutIds, ...beardIds].map((styleId) => explainStyle(styleId, id, midRange).line),
  );
  expect(lines.filter((line) => /your (short|long|broad|narrow|wide)(er)? /i.test(line))).toEqual(
    [],
  );
});
