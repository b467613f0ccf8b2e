import { router } from 'expo-router';

import { remindOfCut } from '@/engine/notebook/nextCut';
import { services } from '@/services/chosen';

import { supplyReminders } from '../routine/scheduler';
import { useSettings } from '../settings';
import { reportFailure } from '../toast';
import { followLength } from './card';
import { recoverForm } from './drafts';
import { loadNotebook, nextCutOf, useNotebook } from './notebook';

function reload(): void {
  const loading = loadNotebook();
  reportFailure(loading, 'Your haircuts could not be read.');
  // The routine's reminders must not wait for ever.
  loading.catch(() => useNotebook.setState({ hasFailed: true }));
}

async function resumeForm(): Promise<void> {
  const visitId = await recoverForm();
  if (visitId) router.navigate(`/log-haircut?visitId=${visitId}`);
}

/** Loads his latest visits, and keeps the next cut's reminder in the routine's planner. */
export function startNotebook(): () => void {
  const stops = [
    supplyReminders('notebook', useNotebook, (notebook) => {
      if (notebook.revision === 0 && !notebook.hasFailed) return null;
      const nextCut = nextCutOf(notebook, useSettings.getState().daysBetweenCuts);
      return nextCut ? [remindOfCut(nextCut)] : [];
    }),
    useSettings.subscribe((now, before) => {
      if (now.daysBetweenCuts !== before.daysBetweenCuts) reload();
      const { length } = before.hairProfile;
      if (now.hairProfile.length !== length)
        reportFailure(followLength(length), 'Your answer could not be saved.');
    }),
    services.clock.onResume(reload),
  ];
  reload();
  reportFailure(resumeForm(), 'An unfinished haircut could not be put back.');
  return () => stops.forEach((stop) => stop());
}
