/** The content's spelling of each American one. A stem also covers its derived words. */
const BRITISH_SPELLINGS: readonly [american: RegExp, british: string][] = [
  [/mold/, 'mould'],
  [/(col|behavi|fav|neighb|od|vap|tum|lab|harb|endeav|parl)or(?!atory)/, '$1our'],
  [/(cen|lus|thea|^li|^(?:milli|centi|micro|nano)?me)ter(?=s?$)/, '$1tre'],
  [/centered/, 'centred'],
  [/fiber/, 'fibre'],
  [/([iy])z(?=e|ing|ation|abl)/, '$1s'],
  [/(bevel|model|label|level|cancel|counsel|travel|pencil)(?=ed|ing)/, '$1l'],
  [/(licen|offen|defen)se/, '$1ce'],
  [/^(an|un)?esthe/, '$1aesthe'],
  [/(ortho|^)ped(?=i)/, '$1paed'],
  [/^hem(?=[oa])/, 'haem'],
  [/^gynec/, 'gynaec'],
  [/^(?=esophag|edema)/, 'o'],
  [/spirochet/, 'spirochaet'],
  [/^cecum/, 'caecum'],
  [/aluminum/, 'aluminium'],
  [/^gray/, 'grey'],
  [/^disk/, 'disc'],
  [/^draft/, 'draught'],
  [/^gage/, 'gauge'],
  [/^caliper/, 'calliper'],
  [/^analog(?=s?$)/, 'analogue'],
  [/^program(?=s?$)/, 'programme'],
  [/^practic(?=e|ing)/, 'practis'],
  // The content follows chemistry's spelling, which a British user may not.
  [/sulph/, 'sulf'],
];

export function toContentSpelling(word: string): string {
  return BRITISH_SPELLINGS.reduce(
    (text, [american, british]) => text.replace(american, british),
    word,
  );
}
