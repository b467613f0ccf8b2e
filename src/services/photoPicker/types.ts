/** Where a picked photo waits, already shrunk, until its visit is saved or dropped. */
export interface PhotoTray {
  /** Gives the address of an upright JPEG with no EXIF, and deletes the picker's own copy. */
  shrink(pickedUri: string): Promise<string>;
  /** Holds text for the next launch, in case the system ends the app behind a picker. Null drops it. */
  park(text: string | null): Promise<void>;
  readParked(): Promise<string | null>;
  /** Deletes all of it. */
  discard(): Promise<void>;
}
