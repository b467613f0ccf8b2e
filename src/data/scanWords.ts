import type { GateFault, ScanWeakness, ViewName } from '@/types/scan';

export const VIEW_TITLES: Record<ViewName, string> = {
  front: 'Front',
  left: 'Left',
  right: 'Right',
};

/** The live hint for each gate, and what to say when it has blocked capture for a long while. */
export const GATE_WORDS: Record<GateFault, { hint: string; problem: string; remedy: string }> = {
  noFace: {
    hint: 'Fit your face in the oval',
    problem: 'No face in view',
    remedy: 'Hold the phone upright at eye level, and take off anything that covers your face.',
  },
  manyFaces: {
    hint: 'One face only',
    problem: 'More than one face in view',
    remedy: 'Move away from other people, and from any mirror, poster or photo behind you.',
  },
  tooDark: {
    hint: 'More light',
    problem: 'It is too dark here',
    remedy: 'Turn on the main light or face a window, so that the light falls on your face.',
  },
  tooBright: {
    hint: 'Less light',
    problem: 'The light is too strong',
    remedy: 'Step out of direct sun, or a little back from the lamp.',
  },
  backlit: {
    hint: 'Face the light',
    problem: 'The light is behind you',
    remedy: 'Turn around, so that the window or lamp is in front of you.',
  },
  tooFar: {
    hint: 'Move closer',
    problem: 'You are too far away',
    remedy: 'Bring the camera to about a forearm’s length, until your face fills the oval.',
  },
  tooClose: {
    hint: 'Move back a little',
    problem: 'You are too close',
    remedy: 'Move the camera away until your whole face fits inside the oval.',
  },
  cutOff: {
    hint: 'Center your face',
    problem: 'Part of your face is out of view',
    remedy: 'Move the camera until your forehead and chin are both inside the oval.',
  },
  turnLeft: {
    hint: 'Turn further left',
    problem: 'The angle is not there yet',
    remedy:
      'Keep the camera still and turn your head slowly to your left. Stop when the oval starts to fill.',
  },
  turnRight: {
    hint: 'Turn further right',
    problem: 'The angle is not there yet',
    remedy:
      'Keep the camera still and turn your head slowly to your right. Stop when the oval starts to fill.',
  },
  chinTooHigh: {
    hint: 'Lower your chin',
    problem: 'The camera sees you from below',
    remedy: 'Raise the camera to eye level and look straight ahead.',
  },
  chinTooLow: {
    hint: 'Lift your chin',
    problem: 'The camera sees you from above',
    remedy: 'Bring the camera down to eye level and look straight ahead.',
  },
  tilted: {
    hint: 'Level your head',
    problem: 'Your head is tilted',
    remedy: 'Hold the camera upright, and keep your eyes on one level.',
  },
  mouthOpen: {
    hint: 'Close your mouth',
    problem: 'Your mouth is open',
    remedy: 'An open mouth lengthens the face. Let your lips rest together.',
  },
  blurry: {
    hint: 'Steady the camera',
    problem: 'The picture is not sharp',
    remedy: 'Wipe the lens, rest your elbow on something, and add light if you can.',
  },
};

export const WEAKNESS_WORDS: Record<
  ScanWeakness | 'sideLight',
  { cause: string; changes: string[] }
> = {
  dim: {
    cause: 'The light was too low to trace your outline clearly.',
    changes: [
      'Face a window, or turn on the main light.',
      'Keep the brightest light in front of you, not behind.',
    ],
  },
  glare: {
    cause: 'Strong light washed out the edges of your face.',
    changes: [
      'Step out of direct sun, or back from the lamp.',
      'Keep bright windows out of the picture.',
    ],
  },
  sideLight: {
    cause: 'The light came from one side, and left half of your face in shadow.',
    changes: [
      'Turn until the window or lamp is straight in front of you.',
      'Check that both cheeks look equally bright.',
    ],
  },
  blur: {
    cause: 'The photos were not sharp enough to trace your outline.',
    changes: ['Wipe the front lens.', 'Rest your elbow on something while you hold still.'],
  },
  distance: {
    cause: 'Your face was not at a good distance from the camera.',
    changes: [
      'Hold the camera about a forearm’s length away.',
      'Fill the oval in all three views.',
    ],
  },
  pose: {
    cause: 'Your head was not level, and that changes its proportions.',
    changes: ['Hold the camera upright, at eye level.', 'Keep your chin level as you turn.'],
  },
  mismatch: {
    cause: 'The three views did not agree with each other.',
    changes: ['Keep one relaxed expression for all three.', 'Move only your head, not the camera.'],
  },
};
