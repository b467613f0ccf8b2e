// Puts each folder's three photos through the browser detector and the app's own rules.
import { resolve } from 'node:path';

import { GATE_WORDS, VIEW_TITLES, WEAKNESS_WORDS } from '@/data/scanWords';
import { deriveGuidance } from '@/engine/guidance/derive';
import { analyzeScan } from '@/engine/scan/analyze';

import { openPhotoDetector, type PhotoDetector } from '../detector/photoDetector';
import { readPhotos, readSettings, toHeldFrames } from '../detector/scanFolder';

const USAGE = `Usage: npm run -s scan -- FOLDER...
Each folder holds front.jpg, left.jpg and right.jpg, and may hold a scan.json such as
{"fieldOfView": 55, "earlierFamily": "oval"}. One line of JSON is printed for each folder.`;

const FAILED = {
  status: 'failed',
  familyId: null,
  nearFamilyId: null,
  confidence: null,
  confidenceBand: null,
  measurement: null,
  guidance: null,
};

async function scanFolder(detector: PhotoDetector, folder: string): Promise<object> {
  const { fieldOfView, earlierFamilyId } = await readSettings(folder);
  const photos = await readPhotos(detector, folder, fieldOfView);
  const scan = analyzeScan(toHeldFrames(photos), earlierFamilyId);
  if (scan.status === 'failed') {
    const { problem, hint } = GATE_WORDS[scan.fault];
    return { ...FAILED, reason: `${VIEW_TITLES[scan.view]} view: ${problem}. ${hint}.` };
  }
  return {
    status: scan.status,
    familyId: scan.familyId,
    nearFamilyId: scan.nearFamilyId,
    confidence: scan.confidence,
    confidenceBand: scan.confidenceBand,
    measurement: scan.measurement,
    guidance: deriveGuidance(scan, photos.front.still),
    reason: scan.weakness && WEAKNESS_WORDS[scan.weakness].cause,
  };
}

async function main(folders: string[]): Promise<void> {
  const detector = await openPhotoDetector();
  for (const folder of folders) {
    // npm runs a script in the project's root, and keeps the caller's folder in INIT_CWD.
    const result = await scanFolder(detector, resolve(process.env.INIT_CWD ?? '', folder)).catch(
      (error: Error) => ({ ...FAILED, reason: error.message }),
    );
    console.log(JSON.stringify({ folder, ...result }));
  }
  await detector.close();
}

const folders = process.argv.slice(2);
if (folders.includes('--help')) {
  console.log(USAGE);
} else if (folders.length === 0) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  void main(folders);
}
