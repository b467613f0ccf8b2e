import type { FaceOverlay, Measurement, Scan, ScanView } from './scan';

/** A scan with everything that is saved in its transaction, guidance aside. */
export interface ScanRecord {
  scan: Scan;
  views: ScanView[];
  measurement: Measurement;
  overlay: FaceOverlay;
}

export interface ScanSummary extends Scan {
  frontImagePath: string;
  /** Another scan was made in the same minute. */
  sharesMinute: boolean;
}
