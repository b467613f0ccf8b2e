import type { ComponentType } from 'react';

import type { Billing } from './billing/types';
import type { CameraChoice } from './camera/types';
import type { Clock } from './clock/clock';
import type { CloudCoach } from './cloud/types';
import type { Reminders } from './reminders/types';
import type { Widget } from './widget/types';

/** The outside things that a build chooses. Null means that this build has none. */
export interface Services {
  clock: Clock;
  /** A scan starts with the first, and offers any others. */
  cameras: readonly [CameraChoice, ...CameraChoice[]];
  billing: Billing | null;
  cloudCoach: CloudCoach | null;
  reminders: Reminders | null;
  widget: Widget | null;
  /** Anything that the services draw above the app, such as a store's own sheet. */
  Overlay: ComponentType | null;
}
