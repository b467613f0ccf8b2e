import * as library from './library';

export const useGestures = (): typeof library | undefined => library;
