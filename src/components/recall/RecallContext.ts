import { createContext, useContext } from 'react';

/** True while the key terms, figure labels and table cells below it start out hidden. */
export const RecallContext = createContext(false);

export function useIsRecalling(): boolean {
  return useContext(RecallContext);
}
