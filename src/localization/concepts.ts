export const conceptsStrings = {
  search: { clear: 'Clear search' },
  concepts: { selectCard: 'Choose a concept to read it' },
} as const;
