/**
 * The schema names of the device's database and of the attached backup. Every rule treats the two
 * alike, so that the result does not depend on which device merges.
 */
export const SIDE_PAIRS = [
  ['main', 'incoming'],
  ['incoming', 'main'],
] as const;
export type Side = (typeof SIDE_PAIRS)[number][0];

/** Joins the SQL that `buildSql` gives for each side, with the other side as its second argument. */
export function repeatForSides(
  buildSql: (side: Side, otherSide: Side) => string,
  separator = '\n',
): string {
  return SIDE_PAIRS.map(([side, otherSide]) => buildSql(side, otherSide)).join(separator);
}

/** The SQL for the ID of a copy. Every device derives the same one, of at most 52 characters. */
export function deriveCopyId(idColumn: string, version: string): string {
  return `substr(${idColumn}, 1, 36) || '-' || ${version}`;
}
