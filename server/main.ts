import { listenOrExit } from './listen';
import { onStop } from './onStop';

// Closing first answers the questions that are already with the model.
void listenOrExit(process.env).then(({ close }) => onStop(close));
