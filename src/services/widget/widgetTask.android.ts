import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { drawWidget } from './android/drawWidget';

/** Android runs this with no screen when a widget is added or resized, or its alarm goes off. */
export function registerWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await drawWidget(widgetInfo)),
  );
}
