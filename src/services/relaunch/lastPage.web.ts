import { isHeldByAnotherTab } from '@/engine/failure';

import type * as phone from './lastPage';

const HAD_DATABASE = 'hadDatabase';
// Chromium gives a busy worker two seconds to end.
const WORKER_ENDS_MS = 2200;

/** After a reload, this tab's last page may still hold the database. That is no second tab. */
export const outwaitLastPage: typeof phone.outwaitLastPage = async (opening) => {
  try {
    await opening;
    sessionStorage.setItem(HAD_DATABASE, 'true');
  } catch (error) {
    if (!isHeldByAnotherTab(error) || !sessionStorage.getItem(HAD_DATABASE)) throw error;
    sessionStorage.removeItem(HAD_DATABASE);
    await new Promise(() => setTimeout(() => window.location.reload(), WORKER_ENDS_MS));
  }
};
