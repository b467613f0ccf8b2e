export type Widget = object;
