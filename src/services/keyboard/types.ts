/** What a hardware keyboard needs from the app. Each `…Props` is spread on a view. */
export interface HardwareKeyboard {
  /** Space works any control, and the arrows move among tabs or radios. */
  controlProps: object;
  /** The scrolling keys run the right way in an inverted list. */
  invertedListProps: object;
  /** Keeps the focus out of a view that is mounted but covered. */
  coveredProps: object;
  /** After a screen closes, gives the focus back to the control that opened it. */
  restoreFocus: () => void;
}
