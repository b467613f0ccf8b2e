export const STARTER_QUESTIONS = [
  'Which haircut suits me?',
  'What do I say to my barber?',
  'Which beard suits me?',
  'What is a simple skin care routine?',
  'Which colors suit me?',
  'What is left in my routine today?',
] as const;
