import { deviceCamera } from '@/services/camera/deviceCamera';
import type { Services } from '@/services/types';

import { practiceCamera } from './camera/practiceCamera';
import { practiceClock } from './clock';
import { practiceCloudCoach } from './cloud/practiceCloudCoach';
import { PracticeOverlay } from './panel/PracticeOverlay';
import { practiceReminders } from './reminders/practiceReminders';
import { practiceBilling } from './store/practiceBilling';
import { practiceWidget } from './widget/practiceWidget';

export const services: Services = {
  clock: practiceClock,
  cameras: [deviceCamera, practiceCamera],
  billing: practiceBilling,
  cloudCoach: practiceCloudCoach,
  reminders: practiceReminders,
  widget: practiceWidget,
  Overlay: PracticeOverlay,
};
