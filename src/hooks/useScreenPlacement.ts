import { createContext, useContext } from 'react';

/** False while another route or tab covers the screen. A list beside its detail is visible. */
export const ScreenVisibilityContext = createContext(true);

/** True while the screen is a detail that is displayed beside its list. */
export const DetailPaneContext = createContext(false);

export function useIsScreenVisible(): boolean {
  return useContext(ScreenVisibilityContext);
}

export function useIsDetailPane(): boolean {
  return useContext(DetailPaneContext);
}
