export const conceptsStrings = { concepts: { selectCard: 'Choose a concept to read it' } } as const;
