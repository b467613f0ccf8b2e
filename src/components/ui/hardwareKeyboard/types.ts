/** What a hardware keyboard needs from the app. Each `…Props` is spread on a view. */
export interface HardwareKeyboard {
  /** Space and Enter work a control, and the arrows move among tabs or radios. */
  controlProps: object;
  /** The scrolling keys run the right way in an inverted list. */
  invertedListProps: object;
  /** Keeps the focus out of a view that is mounted but covered. */
  coveredProps: object;
  /** Gives a lost focus back to the last control that he worked by key and can still see. */
  restoreFocus: () => void;
}
