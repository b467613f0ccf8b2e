/** Scan photos, by path relative to the photo folder. */
export interface Photos {
  /** Copies a camera still into the photo folder. */
  keep(stillUri: string, path: string): Promise<void>;
  /** An address that an Image can show, or null when the photo is missing. */
  locate(path: string): Promise<string | null>;
  /** Deletes every photo but these. */
  keepOnly(paths: readonly string[]): Promise<void>;
  /** Deletes the camera's stills. */
  discardCaptures(): Promise<void>;
}
