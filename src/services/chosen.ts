import { deviceCamera } from './camera/deviceCamera';
import { deviceClock } from './clock/clock';
import { cloudCoach } from './cloud/cloudCoach';
import { reminders } from './reminders/reminders';
import type { Services } from './types';
import { widget } from './widget/widget';

/** The release's services. The build setting CHAIRNOTE_SERVICES names a module to use instead. */
export const services: Services = {
  clock: deviceClock,
  cameras: [deviceCamera],
  billing: null,
  cloudCoach,
  reminders,
  widget,
  Overlay: null,
};
