export type Tone = 'accent' | 'good' | 'caution' | 'bad';
