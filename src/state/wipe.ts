import { Refusal } from '@/engine/failure';
import { services } from '@/services/chosen';
import { deleteAnonymousId } from '@/services/cloud/anonymousId';
import { destroyDatabase } from '@/services/database/connection';
import { clearFlags } from '@/services/flags/flags';
import { photoTray } from '@/services/photoPicker/photoTray';
import { photos } from '@/services/photos/photos';
import { discardLeftovers } from '@/services/transfer/leftovers';

/** Removes all that the app has stored. Each part is tried, whatever becomes of the others. */
export async function wipeDevice(): Promise<void> {
  const outcomes = await Promise.allSettled([
    destroyDatabase(),
    photos.removeAll(),
    discardLeftovers(),
    deleteAnonymousId(),
    services.reminders?.clear(),
    services.widget?.clear(),
    photos.discardCaptures(),
    photoTray.discard(),
  ]);
  if (outcomes.some(({ status }) => status === 'rejected')) {
    throw new Refusal('Some of your data could not be deleted yet. Try again to finish.');
  }
  // Last, since one of the flags is what says that the work is unfinished.
  await clearFlags();
}
