import { motion } from '@/constants/theme';

/** Where each entrance starts, and how long it takes. All of them also fade in. */
export const entrances = {
  rise: { translateY: 10, scale: 1, duration: motion.entrance, bounces: false },
  reveal: { translateY: 16, scale: 0.9, duration: motion.entrance, bounces: true },
  pop: { translateY: 0, scale: 0.4, duration: motion.quick, bounces: true },
  sheet: { translateY: 120, scale: 1, duration: motion.entrance, bounces: false },
} as const;

export type Entrance = keyof typeof entrances;
