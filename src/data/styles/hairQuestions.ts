import type { StyleKind } from '@/types/guidance';
import type { Answer, HairProfile } from '@/types/hairProfile';

export type HairTopic = Exclude<keyof HairProfile, 'skinTone' | 'hairColor'>;

interface HairQuestion<Value> {
  title: string;
  hint: string;
  /** `summary` names the answer where its question is out of sight. One not worth naming has none. */
  answers: readonly { value: Value; label: string; summary?: string }[];
}

/** What each list asks, with the answers that change it most coming first. */
export const TOPICS_OF: Record<StyleKind, readonly HairTopic[]> = {
  haircut: ['texture', 'hairline', 'length', 'goal', 'density', 'crown', 'gray', 'effort'],
  beard: ['beardWish', 'beardGrowth', 'neck'],
};

/** A man with a bare top is not asked these. */
export const TOP_TOPICS: readonly HairTopic[] = ['length', 'goal', 'crown'];

/** The millimeters that each answer stands for. */
export const TOP_TODAY: Record<Answer<'length'>, number> = {
  shaved: 0,
  buzzed: 13,
  short: 50,
  medium: 100,
  long: 150,
  veryLong: 250,
};

export const hairQuestions: { [Topic in HairTopic]: HairQuestion<Answer<Topic>> } = {
  texture: {
    title: 'What is your hair like?',
    hint: 'How it dries when you leave it alone.',
    answers: [
      { value: 'straight', label: 'Straight', summary: 'straight' },
      { value: 'wavy', label: 'Wavy', summary: 'wavy' },
      { value: 'curly', label: 'Curly', summary: 'curly' },
      { value: 'coily', label: 'Coily', summary: 'coily' },
    ],
  },
  hairline: {
    title: 'How is your hairline?',
    hint: 'Bald means little or nothing on top.',
    answers: [
      { value: 'full', label: 'Full', summary: 'full hairline' },
      { value: 'receding', label: 'Receding', summary: 'receding' },
      { value: 'bald', label: 'Bald', summary: 'bald on top' },
    ],
  },
  length: {
    title: 'How long is the top today?',
    hint: 'As it sits. The nearest will do.',
    answers: [
      { value: 'shaved', label: 'Shaved', summary: 'shaved' },
      { value: 'buzzed', label: 'Buzzed', summary: 'buzzed' },
      { value: 'short', label: 'Short', summary: 'short' },
      { value: 'medium', label: 'Medium', summary: 'medium length' },
      { value: 'long', label: 'Long', summary: 'long' },
      { value: 'veryLong', label: 'Very long', summary: 'very long' },
    ],
  },
  goal: {
    title: 'What do you want next?',
    hint: 'A cut that needs more hair says how long to wait.',
    answers: [
      { value: 'shorter', label: 'Go shorter', summary: 'going shorter' },
      { value: 'keep', label: 'Keep it', summary: 'keeping the length' },
      { value: 'grow', label: 'Grow it', summary: 'growing it' },
    ],
  },
  density: {
    title: 'How dense is it?',
    hint: 'Thin, if the scalp shows through dry hair.',
    answers: [
      { value: 'thin', label: 'Thin', summary: 'thin' },
      { value: 'medium', label: 'Average', summary: 'average density' },
      { value: 'thick', label: 'Thick', summary: 'thick' },
    ],
  },
  crown: {
    title: 'Is your crown thinning?',
    hint: 'The whorl at the back. A second mirror shows it.',
    answers: [
      { value: 'full', label: 'Not thinning' },
      { value: 'thinning', label: 'Thinning', summary: 'thinning crown' },
    ],
  },
  gray: {
    title: 'Any gray?',
    hint: 'Gray looks sharpest in a neat, defined cut.',
    answers: [
      { value: 'none', label: 'None' },
      { value: 'some', label: 'Some', summary: 'some gray' },
      { value: 'mostly', label: 'Mostly', summary: 'mostly gray' },
    ],
  },
  effort: {
    title: 'How long will you give it?',
    hint: 'What you will really spend on a weekday.',
    answers: [
      { value: 'low', label: '1 min', summary: '1 minute a day' },
      { value: 'medium', label: '5 min', summary: '5 minutes a day' },
      { value: 'high', label: '10 min', summary: '10 minutes a day' },
    ],
  },
  beardWish: {
    title: 'Do you want a beard?',
    hint: 'A mustache or a goatee counts as one.',
    answers: [
      { value: 'none', label: 'No beard', summary: 'no beard' },
      { value: 'stubble', label: 'Stubble', summary: 'stubble' },
      { value: 'beard', label: 'A beard', summary: 'a beard' },
    ],
  },
  beardGrowth: {
    title: 'How does your beard grow?',
    hint: 'What two weeks without shaving gives you.',
    answers: [
      { value: 'light', label: 'Light', summary: 'light growth' },
      { value: 'patchy', label: 'Patchy', summary: 'patchy growth' },
      { value: 'full', label: 'Dense', summary: 'dense growth' },
    ],
  },
  neck: {
    title: 'Does your neck get bumps?',
    hint: 'After a close shave. If so, your cards ask for no razor.',
    answers: [
      { value: 'clear', label: 'Stays clear' },
      { value: 'bumps', label: 'Gets bumps', summary: 'neck bumps' },
    ],
  },
};
