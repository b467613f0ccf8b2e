export type CloudCoach = object;
