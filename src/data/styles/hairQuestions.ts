import type { HairProfile } from '@/types/guidance';

interface HairQuestion<Answer> {
  title: string;
  hint: string;
  /** `summary` names the answer where its question is out of sight. */
  answers: readonly { value: Answer; label: string; summary: string }[];
}

export const HAIR_TOPICS = ['texture', 'density', 'hairline', 'beardGrowth', 'effort'] as const;

export const hairQuestions: { [Topic in keyof HairProfile]: HairQuestion<HairProfile[Topic]> } = {
  texture: {
    title: 'Texture',
    hint: 'How it dries when you leave it alone.',
    answers: [
      { value: 'straight', label: 'Straight', summary: 'straight' },
      { value: 'wavy', label: 'Wavy', summary: 'wavy' },
      { value: 'curly', label: 'Curly', summary: 'curly' },
      { value: 'coily', label: 'Coily', summary: 'coily' },
    ],
  },
  density: {
    title: 'Density',
    hint: 'Thin, if the scalp shows through dry hair.',
    answers: [
      { value: 'thin', label: 'Thin', summary: 'thin' },
      { value: 'medium', label: 'Medium', summary: 'medium density' },
      { value: 'thick', label: 'Thick', summary: 'thick' },
    ],
  },
  hairline: {
    title: 'Hairline',
    hint: 'Bald means little or nothing on top.',
    answers: [
      { value: 'full', label: 'Full', summary: 'full hairline' },
      { value: 'receding', label: 'Receding', summary: 'receding' },
      { value: 'bald', label: 'Bald', summary: 'bald on top' },
    ],
  },
  beardGrowth: {
    title: 'Beard growth',
    hint: 'What two weeks without shaving gives you.',
    answers: [
      { value: 'light', label: 'Light', summary: 'light beard' },
      { value: 'patchy', label: 'Patchy', summary: 'patchy beard' },
      { value: 'full', label: 'Dense', summary: 'dense beard' },
    ],
  },
  effort: {
    title: 'Styling time',
    hint: 'What you will really spend on a weekday.',
    answers: [
      { value: 'low', label: '1 min', summary: '1 minute a day' },
      { value: 'medium', label: '5 min', summary: '5 minutes a day' },
      { value: 'high', label: '10 min', summary: '10 minutes a day' },
    ],
  },
};
