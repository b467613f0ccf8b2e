import { cardAt } from '@/engine/widget/snapshot';

import { onUninstall } from './device';

const fresh = () => ({
  /** What the iOS widget read when it was last told to reload. */
  widgetSnapshot: null,
  liveActivity: null,
  liveActivityFault: null,
  excludedFromBackups: [],
  widgetAlarm: null,
  launcherMayRead: false,
  lensDegrees: null,
  showsSplash: true,
  wakeLocks: new Set(),
});

/** What the pretend phone's system holds outside the app, so that it outlives a kill. */
export const system = fresh();
let appHoldsSplash = false;

onUninstall(() => Object.assign(system, fresh()));

/** The card on the iOS home screen at this moment. */
export const homeScreenCard = () => cardAt(system.widgetSnapshot, new Date());

/** The native halves of the libraries whose own JavaScript runs, and of modules/chairnote. */
export const nativeModules = {
  ExpoSplashScreen: {
    preventAutoHideAsync: async () => (appHoldsSplash = true),
    internalMaybeHideAsync: async () => void (system.showsSplash &&= appHoldsSplash),
    hide: () => void (system.showsSplash = false),
  },
  ExpoKeepAwake: {
    activate: async (tag) => void system.wakeLocks.add(tag),
    deactivate: async (tag) => void system.wakeLocks.delete(tag),
  },
  ChairnoteWidgetFile: { replace: async (json) => void (system.widgetSnapshot = JSON.parse(json)) },
  ChairnoteLiveActivity: {
    async show(json) {
      if (system.liveActivityFault) throw system.liveActivityFault;
      system.liveActivity = JSON.parse(json);
    },
    end: async () => void (system.liveActivity = null),
  },
  ChairnoteBackups: { exclude: async (uri) => void system.excludedFromBackups.push(uri) },
  ChairnoteWidgetPicture: { allowLauncher: () => void (system.launcherMayRead = true) },
  ChairnoteWidgetAlarm: { redrawAt: (time) => void (system.widgetAlarm = time) },
  ChairnoteLens: { longSideDegrees: () => system.lensDegrees },
};
