import { dateKeyOf } from '@/engine/routine/calendar';
import { takeTurns } from '@/engine/takeTurns';
import { services } from '@/services/chosen';
import { dumpTables } from '@/services/database/dump';
import { archive } from '@/services/export/archive';
import { photos } from '@/services/photos/photos';

import { useFlags } from './flags';
import { useSettings } from './settings';

const FORMAT_VERSION = 1;

// Exports share one working folder.
const inTurn = takeTurns();

/** Hands him a ZIP of all he has stored. Gives the number of chosen photos that were missing. */
export function exportData(
  wantsPhotosOf: (scanId: string) => boolean,
  onProgress: (share: number) => void,
): Promise<number> {
  return inTurn(async () => {
    const tables = await dumpTables();
    const stored = new Set(await photos.list());
    const chosen = (tables.scanViews ?? [])
      .filter(({ scanId }) => wantsPhotosOf(String(scanId)))
      .map(({ imagePath }) => String(imagePath));
    const included = chosen.filter((path) => stored.has(path));
    const missing = chosen.filter((path) => !stored.has(path));

    const now = services.clock.now();
    const document = {
      format: 'chairnote-export',
      version: FORMAT_VERSION,
      exportedAt: now.toISOString(),
      freeScanUsed: useFlags.getState().freeScanUsed,
      ...tables,
      settings: useSettings.getState(),
      photos: { included, missing },
    };
    await archive.share(
      {
        fileName: `chairnote-${dateKeyOf(now)}.zip`,
        json: JSON.stringify(document, null, 2),
        photoPaths: included,
      },
      onProgress,
    );
    return missing.length;
  });
}
