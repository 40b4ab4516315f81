import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { TranslationKey } from '../localization/translate';
import type { StackParamList } from './routes';

export interface RouteLayout {
  /** Hides the tab bar. The sidebar of a wide window stays. */
  isImmersive?: boolean;
  /** Hides the sidebar as well. */
  isFullScreen?: boolean;
  /** For a screen whose own horizontal gestures start at the left edge. */
  isEdgeSwipeDisabled?: boolean;
  /** Makes the route a list: a wide window shows `routeName`, or the placeholder, beside it. */
  detail?: { routeName: keyof StackParamList; placeholder: TranslationKey };
}

const ROUTE_LAYOUTS: Partial<Record<keyof StackParamList, RouteLayout>> = {
  Question: { isImmersive: true },
  SessionResult: { isImmersive: true },
  Exam: { isImmersive: true },
  ExamResult: { isImmersive: true },

  ConceptList: { detail: { routeName: 'ConceptDetail', placeholder: 'concepts.selectCard' } },
  ConceptDetail: { isImmersive: true },
  AtlasTooth: { isImmersive: true },
  TableViewer: { isImmersive: true, isFullScreen: true, isEdgeSwipeDisabled: true },

  WrongNotesHome: { detail: { routeName: 'FolderDetail', placeholder: 'wrongNotes.selectFolder' } },

  NoteEditor: { isImmersive: true, isEdgeSwipeDisabled: true },

  Licences: { detail: { routeName: 'LicenceText', placeholder: 'licences.selectLicence' } },
};

export function getRouteLayout(routeName: string | undefined): RouteLayout {
  return ROUTE_LAYOUTS[routeName as keyof StackParamList] ?? {};
}

/** Returns the layout of the route at the top of `tabRoute`'s stack. */
export function getTopRouteLayout(tabRoute: Route<string> | undefined): RouteLayout {
  return getRouteLayout(tabRoute && getFocusedRouteNameFromRoute(tabRoute));
}

export type Pane = 'full' | 'list' | 'detail';

/** Returns the pane of each route of a stack, from the bottom up. */
export function assignPanes(routeNames: readonly string[], isWide: boolean): Pane[] {
  return routeNames.map((routeName, index) => {
    if (!isWide) return 'full';
    if (getRouteLayout(routeName).detail) return 'list';
    return getRouteLayout(routeNames[index - 1]).detail?.routeName === routeName
      ? 'detail'
      : 'full';
  });
}
