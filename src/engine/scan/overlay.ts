import { HAIRLINE, MEASURED_POINTS } from '@/data/scan/ruler';
import { between, pointAt } from '@/engine/geometry';
import type { FaceLandmarks, RgbaImage } from '@/types/observation';
import type { FaceOverlay, Point } from '@/types/scan';

export function findMeasuredLines(oval: Point[]): Omit<FaceOverlay, 'aspectRatio' | 'outline'> {
  const across = (index: number): [Point, Point] => [
    pointAt(oval, oval.length - index),
    pointAt(oval, index),
  ];
  const chin = pointAt(oval, oval.length / 2);
  const [chinLeft, chinRight] = across(MEASURED_POINTS.chin);
  return {
    length: [between(chin, pointAt(oval, 0), HAIRLINE), chin],
    forehead: across(MEASURED_POINTS.forehead),
    cheek: across(MEASURED_POINTS.cheek),
    jaw: across(MEASURED_POINTS.jaw),
    chin: [chinLeft, chin, chinRight],
  };
}

/** The lines that the figures stand for, ready to draw over the photo. */
export function traceOverlay({ oval }: FaceLandmarks, { width, height }: RgbaImage): FaceOverlay {
  const outline = oval.map(({ x, y }) => ({ x: x / width, y: y / height }));
  return { aspectRatio: width / height, outline, ...findMeasuredLines(outline) };
}
