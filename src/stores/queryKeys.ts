/**
 * The first element of every query key. A write names the scopes whose rows it changes.
 * 'study' is everything derived from sessions, attempts and exams.
 */
export type QueryScope =
  'study' | 'wrongNotes' | 'notes' | 'noteMiniatures' | 'cards' | 'annotations' | 'openRecord';

export function buildQueryKey(scope: QueryScope, ...parts: (string | number | null)[]) {
  return [scope, ...parts] as const;
}
