import type { Table } from '@/types/stored/declare';

/** How many there are of each thing. Things of which there are none are left out. */
export type Tally = { count: number; noun: string }[];

export const PHOTOS = ['photo', 'photos'] as const;
export const SETTINGS = ['setting', 'settings'] as const;

export const counted = (count: number, [one, many]: NonNullable<Table['noun']>): Tally =>
  count > 0 ? [{ count, noun: count === 1 ? one : many }] : [];

export const tallyOf = (tables: readonly Table[], countOf: (table: Table) => number): Tally =>
  tables.flatMap((table) => (table.noun ? counted(countOf(table), table.noun) : []));
