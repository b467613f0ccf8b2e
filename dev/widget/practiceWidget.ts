import { create } from 'zustand';

import type { Widget } from '@/services/widget/types';
import { widget as phoneWidget } from '@/services/widget/widget';
import type { RunActivity, WidgetSnapshot } from '@/types/widget';

export const usePracticeWidget = create<{
  snapshot: WidgetSnapshot | null;
  activity: RunActivity | null;
}>(() => ({ snapshot: null, activity: null }));

/** The phone's own widget, where there is one, with a copy of what it shows for the control panel. */
export const practiceWidget: Widget = {
  async show(snapshot) {
    usePracticeWidget.setState({ snapshot });
    await phoneWidget?.show(snapshot);
  },
  async showRun(activity) {
    usePracticeWidget.setState({ activity });
    await phoneWidget?.showRun(activity);
  },
  async clear() {
    usePracticeWidget.setState({ snapshot: null, activity: null });
    await phoneWidget?.clear();
  },
};
