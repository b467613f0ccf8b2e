import type { CoverFault, GateFault, LightWeakness, ScanWeakness, ViewName } from '@/types/scan';

export const VIEW_TITLES: Record<ViewName, string> = {
  front: 'Front',
  left: 'Left',
  right: 'Right',
};

/** The live hint, and what to say when it has not been enough. */
export interface FaultWords {
  hint: string;
  problem: string;
  remedy: string;
}

export const COVER_WORDS: Record<CoverFault, FaultWords> = {
  mouthCovered: {
    hint: 'Take off your mask or scarf',
    problem: 'Something covers your mouth',
    remedy: 'Your mouth, jaw and chin need to be in view to be measured. A beard is fine.',
  },
  sunglasses: {
    hint: 'Take off your sunglasses',
    problem: 'Something covers your eyes',
    remedy: 'Every measurement starts from your eyes, so they need to be in view.',
  },
  handOnFace: {
    hint: 'Take your hand off your face',
    problem: 'Something covers your jaw',
    remedy: 'The whole line of your jaw needs to be in view to be measured.',
  },
};

const GATE_WORDS: Record<GateFault, FaultWords> = {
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
    remedy: 'Raise the camera to eye level, or lower your chin a little.',
  },
  chinTooLow: {
    hint: 'Lift your chin',
    problem: 'The camera sees you from above',
    remedy: 'Bring the camera down to eye level, or lift your chin a little.',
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

export const FAULT_WORDS = { ...GATE_WORDS, ...COVER_WORDS };

export const NOT_FACING_FRONT: FaultWords = {
  hint: 'Look straight ahead',
  problem: 'You are not facing the camera',
  remedy:
    'Hold the camera in front of your nose and look straight ahead, so that both cheeks show equally.',
};

export const TURNED_TOO_FAR: FaultWords = {
  hint: 'Turn back a little',
  problem: 'You have turned too far',
  remedy:
    'Keep the camera still and turn back toward it a little. Stop when the oval starts to fill.',
};

export const LIGHT_HINTS: Record<LightWeakness, string> = {
  dim: 'More light would help',
  glare: 'Softer light would help',
  sideLight: 'Face the light evenly',
};

interface WeaknessWords {
  /** On the weak view's photo. */
  mark: string;
  cause: string;
  changes: [string, ...string[]];
}

export const WEAKNESS_WORDS: Record<ScanWeakness, WeaknessWords> = {
  dim: {
    mark: 'Low light',
    cause: 'The light was too low to trace your outline clearly.',
    changes: [
      'Face a window, or turn on the main light.',
      'Keep the brightest light in front of you, not behind.',
    ],
  },
  glare: {
    mark: 'Harsh light',
    cause: 'Strong light washed out the edges of your face.',
    changes: [
      'Step out of direct sun, or back from the lamp.',
      'Keep bright windows out of the picture.',
    ],
  },
  sideLight: {
    mark: 'Uneven light',
    cause: 'The light came from one side, and left half of your face in shadow.',
    changes: [
      'Turn until the window or lamp is straight in front of you.',
      'Check that both cheeks look equally bright.',
    ],
  },
  blur: {
    mark: 'Not sharp',
    cause: 'The photos were not sharp enough to trace your outline.',
    changes: ['Wipe the front lens.', 'Rest your elbow on something while you hold still.'],
  },
  distance: {
    mark: 'Too far',
    cause: 'Your face was not at a good distance from the camera.',
    changes: [
      'Hold the camera about a forearm’s length away.',
      'Fill the oval in all three views.',
    ],
  },
  pose: {
    mark: 'Not level',
    cause: 'Your head was not level, and that changes its proportions.',
    changes: ['Hold the camera upright, at eye level.', 'Keep your chin level as you turn.'],
  },
  mismatch: {
    mark: 'No match',
    cause: 'The three views did not agree with each other.',
    changes: ['Keep one relaxed expression for all three.', 'Move only your head, not the camera.'],
  },
};
