/** Photos, by path relative to the photo folder. */
export interface Photos {
  /** Copies a JPEG into the photo folder. */
  keep(stillUri: string, path: string): Promise<void>;
  /** An address that an Image can show, or null when the photo is missing. */
  locate(path: string): Promise<string | null>;
  list(): Promise<string[]>;
  remove(paths: string[]): Promise<void>;
  removeAll(): Promise<void>;
  /** Deletes the camera's stills. */
  discardCaptures(): Promise<void>;
}
