import { writeIcons } from './icons';

void writeIcons();
