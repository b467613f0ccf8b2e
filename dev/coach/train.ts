// Learns the local Coach's weights from the labelled questions. The same input gives the same files.
import { writeFileSync } from 'node:fs';
import { readTrainingQuestions } from './labelled';
import { learnCoach } from './learn';

for (const [name, weights] of Object.entries(learnCoach(readTrainingQuestions()))) {
  const file = `src/data/coach/weights/${name}.json`;
  writeFileSync(file, `${JSON.stringify(weights, null, 2)}\n`);
  console.log(`Wrote ${file}`);
}
