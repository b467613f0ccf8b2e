/** Only Android runs the app's JavaScript to draw a widget. */
export function registerWidgetTask(): void {}
