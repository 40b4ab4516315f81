export const notesStrings = {};
