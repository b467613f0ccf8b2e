import { dateKeyOf } from '@/engine/routine/calendar';
import { takeTurns } from '@/engine/takeTurns';
import { rowsIn, writeExport } from '@/engine/transfer/format';
import { partOf, type Job } from '@/engine/transfer/job';
import { listShownStyles } from '@/engine/transfer/shownStyles';
import { services } from '@/services/chosen';
import { query } from '@/services/database/connection';
import { photosOf, selectTables } from '@/services/database/transfer';
import { photos } from '@/services/photos/photos';
import { archive } from '@/services/transfer/archive';
import { storedSettings } from '@/types/stored/registry';

import { useFlags } from '../flags';
import { useSettings } from '../settings';

// Exports share one working folder.
const inTurn = takeTurns();

/** Hands him a ZIP of all he has stored. Gives the number of chosen photos that were missing. */
export function exportData(wantsPhotosOf: (owner: string) => boolean, job: Job): Promise<number> {
  return inTurn(async () => {
    const [tables, onDevice] = await Promise.all([query(selectTables), photos.list()]);
    const rowsOf = rowsIn(tables);
    const stored = new Set(onDevice);
    const chosen = photosOf(rowsOf, wantsPhotosOf);
    const included = chosen.filter((path) => stored.has(path));
    const missing = chosen.filter((path) => !stored.has(path));

    const now = services.clock.now();
    const settings = useSettings.getState();
    const json = writeExport({
      exportedAt: now.toISOString(),
      freeScanUsed: useFlags.getState().freeScanUsed,
      settings: Object.fromEntries(
        Object.entries(settings).filter(([name]) => name in storedSettings),
      ),
      tables,
      shownStyles: listShownStyles(rowsOf, settings.hairProfile),
      photos: { included, missing },
    });
    const fileName = `chairnote-${dateKeyOf(now)}.zip`;
    await archive.share({ fileName, json, photoPaths: included }, partOf(job, 0.1, 1));
    return missing.length;
  });
}
