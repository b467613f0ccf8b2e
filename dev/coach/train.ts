// Learns the local Coach's weights, into the folder that is named or else in place. The same input
// gives the same files.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readTrainingQuestions } from './labelled';
import { learnCoach } from './learn';
import { readPhrasings } from './phrasings';

const [folder = 'src/data/coach/weights'] = process.argv.slice(2);
const learned = learnCoach(readTrainingQuestions(), readPhrasings());

for (const [name, weights] of Object.entries(learned)) {
  const file = join(folder, `${name}.json`);
  writeFileSync(file, `${JSON.stringify(weights, null, 2)}\n`);
  console.log(`Wrote ${file}`);
}
