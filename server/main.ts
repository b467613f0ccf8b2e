import { listenOrExit } from './listen';

void listenOrExit(process.env).then(({ close }) => {
  // Questions already with the model are answered first. A second signal ends it at once.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, close);
});
