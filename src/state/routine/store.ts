export { useRoutine, useRoutineLoaded } from './routine';
