import type { ComponentType } from 'react';

import * as screens from './screens';

/** A screen that a launch does not need. A phone has its code at hand. */
export const laterScreen = (name: keyof typeof screens): ComponentType => screens[name];
