// A made-up face, numbered as the figure in ML Kit's guide to face contours numbers it, and as its
// logged results are. It owes nothing to the app's own tables, so a mistake there shows.
// Places are percentages of the face's box.
const CONTOURS = {
  FACE: `50,0 60,1 72,3 83,6 91,12 96,19 99,27 100,36 100,45 99,54 97,63 94,72 90,80 85,86 79,91 73,95 66,98 58,99
    50,100 42,99 34,98 27,95 21,91 15,86 10,80 6,72 3,63 1,54 0,45 0,36 1,27 4,19 9,12 17,6 28,3 40,1`,
  LEFT_EYEBROW_TOP: '10,23 14,20 21,18 30,18 40,19',
  LEFT_EYEBROW_BOTTOM: '12,26 16,23 22,22 31,22 41,24',
  RIGHT_EYEBROW_TOP: '90,23 86,20 79,18 70,18 60,19',
  RIGHT_EYEBROW_BOTTOM: '88,26 84,23 78,22 69,22 59,24',
  LEFT_EYE:
    '18,32 19,31 21,30 23,29 27,29 31,29 34,30 36,31 37,32 36,33 34,33 31,34 28,34 24,34 21,33 19,33',
  RIGHT_EYE:
    '63,32 64,31 66,30 69,29 73,29 77,29 79,30 81,31 82,32 81,33 79,33 76,34 72,34 69,34 66,33 64,33',
  UPPER_LIP_TOP: '32,72 34,71 37,70 40,69 45,68 50,69 55,68 60,69 63,70 66,71 68,72',
  UPPER_LIP_BOTTOM: '35,72 39,72 42,72 46,72 50,72 54,72 58,72 61,72 65,72',
  LOWER_LIP_TOP: '63,72 61,73 58,73 54,73 50,73 46,73 42,73 39,73 37,72',
  LOWER_LIP_BOTTOM: '66,74 63,75 60,77 55,78 50,78 45,78 40,77 37,75 34,74',
  NOSE_BRIDGE: '50,29 50,51',
  NOSE_BOTTOM: '39,58 50,59 61,58',
  LEFT_CHEEK: '22,56',
  RIGHT_CHEEK: '78,56',
};

/** What ML Kit reports, in whole pixels, for a face in this box turned `yaw` degrees to his left. */
export function mlKitFace({ left, top, width, height }, yaw) {
  const place = (pair) => {
    const [x, y] = pair.split(',').map((share) => share / 100);
    const swing = (yaw / 30) * x * (1 - x);
    return { x: Math.round(left + width * (x + swing)), y: Math.round(top + height * y) };
  };
  const contours = Object.entries(CONTOURS).map(([name, pairs]) => [
    name,
    pairs.split(/\s+/).map(place),
  ]);
  return { contours: Object.fromEntries(contours), yawAngle: yaw, pitchAngle: 0, rollAngle: 0 };
}
