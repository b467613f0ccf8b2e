import { writeContactSheet } from './contactSheet';
import { writeIcons } from './icons';
import { writeQuoteFont } from './quoteFont';

void Promise.all([
  writeIcons(),
  writeQuoteFont(),
  writeContactSheet('light'),
  writeContactSheet('dark'),
]);
