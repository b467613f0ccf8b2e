import { writeContactSheet } from './contactSheet';
import { writeIcons } from './icons';

void Promise.all([writeIcons(), writeContactSheet('light'), writeContactSheet('dark')]);
