export { SortableRows } from './SortableRows';
export { SwipeableRow } from './SwipeableRow';
