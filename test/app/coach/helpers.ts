import { query } from '@/services/database/connection';

import { given, openHome, tap } from '../../support/app';

export async function openCoach() {
  await openHome();
  await given('givenPro');
  await tap('Coach');
}

export async function savedMessages() {
  const rows = await query((db) => db.getAllAsync('SELECT * FROM coachMessages'));
  return rows.map(({ role, mode, status }) => `${role} ${mode} ${status}`);
}
