// Shared with app.config.ts and the Swift in targets/widget.
export const APP_SCHEME = 'chairnote';
export const APP_GROUP = 'group.app.chairnote';
export const WIDGET_NAME = 'Routine';
