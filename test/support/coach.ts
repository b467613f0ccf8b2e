import { tap, type } from './app';

export async function askCoach(question) {
  await type('Your question', question);
  await tap('Send');
}
