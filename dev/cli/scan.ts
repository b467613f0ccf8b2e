// Puts each folder's three photos through the app's own model and rules.
import { resolve } from 'node:path';

import { VIEW_TITLES, WEAKNESS_WORDS } from '@/data/scanWords';
import { deriveGuidance } from '@/engine/guidance/derive';
import { wordRetake } from '@/engine/result/faultWords';
import { analyzeScan } from '@/engine/scan/analyze';
import { GATES } from '@/engine/scan/gates';
import { judgeView } from '@/engine/scan/judgeView';
import { mapViews } from '@/engine/scan/views';
import type { FaceModels } from '@/types/observation';
import type { Retake, ViewName } from '@/types/scan';

import { loadNodeModels } from '../detector/nodeModels';
import { readPhotos, readSettings, type ScanPhotos } from '../detector/scanFolder';

const USAGE = `Usage: npm run -s scan -- FOLDER...
Each folder holds front, left and right, as .jpg, .jpeg, .png or .webp. It may hold a scan.json
such as {"fieldOfView": 55, "earlierFamily": "oval"}. One line of JSON is printed for each folder.`;

const FAILED = {
  status: 'failed',
  familyId: null,
  nearFamilyId: null,
  keptEarlierFamily: null,
  hasFullBeard: null,
  confidence: null,
  confidenceBand: null,
  measurement: null,
  guidance: null,
};

function explain(retake: Retake, photos: ScanPhotos): string {
  const yawOf = (view: ViewName): number => photos[view].frames[0].face?.pose.yaw ?? 0;
  const { min, max } = GATES.yaw.front;
  if (retake.view !== 'front' && (yawOf('left') < min || yawOf('right') > max))
    return "The side photos are mirrored or swapped. In the left one, the nose must point to the picture's right, and in the right one to its left.";
  const { problem, hint } = wordRetake(retake);
  return `${VIEW_TITLES[retake.view]} view: ${problem}. ${hint}.`;
}

async function scanFolder(models: FaceModels, folder: string): Promise<object> {
  const { fieldOfView, earlierFamilyId } = await readSettings(folder);
  const photos = await readPhotos(models, folder, fieldOfView);
  const views = mapViews((view) => judgeView(view, photos[view]));
  const scan = analyzeScan(views, { familyId: earlierFamilyId });
  if (scan.status === 'failed') return { ...FAILED, reason: explain(scan, photos) };
  const { pixels, traced } = photos.front;
  return {
    status: scan.status,
    familyId: scan.familyId,
    nearFamilyId: scan.nearFamilyId,
    keptEarlierFamily: scan.keptEarlierFamily,
    hasFullBeard: scan.hasFullBeard,
    confidence: scan.confidence,
    confidenceBand: scan.confidenceBand,
    measurement: scan.measurement,
    guidance: deriveGuidance(scan, { pixels, landmarks: traced?.mesh ?? null }),
    reason: scan.weakness && WEAKNESS_WORDS[scan.weakness].cause,
  };
}

async function main(folders: string[]): Promise<void> {
  const models = await loadNodeModels();
  for (const folder of folders) {
    // npm runs a script in the project's root, and keeps the caller's folder in INIT_CWD.
    const result = await scanFolder(models, resolve(process.env.INIT_CWD ?? '', folder)).catch(
      (error: Error) => ({ ...FAILED, reason: error.message }),
    );
    console.log(JSON.stringify({ folder, ...result }));
  }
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
