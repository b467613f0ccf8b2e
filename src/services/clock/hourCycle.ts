import { readTimeSettings } from './timeSettings';

export const uses24HourClock = (): boolean => readTimeSettings().uses24Hours;
