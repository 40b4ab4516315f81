import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { RAIL_WIDTH, SIDEBAR_WIDTH } from '../constants/layout';
import type { TranslationKey } from '../localization/translate';
import type { StackParamList } from './routes';

export interface RouteLayout {
  /** Hides the tab bar. The sidebar of a wide window stays. */
  isImmersive?: boolean;
  /** Narrows the sidebar to its icons, for a screen that has two panes of its own. */
  hasRail?: boolean;
  /** Hides the sidebar as well. */
  isFullScreen?: boolean;
  /** For a screen whose own horizontal gestures start at the left edge. */
  isEdgeSwipeDisabled?: boolean;
  /** Makes the route a list: a wide window shows `routeName`, or the placeholder, beside it. */
  detail?: {
    routeName: keyof StackParamList;
    placeholder: TranslationKey;
    /** The route is a list only while it has a search query or an open detail. */
    needsQuery?: boolean;
  };
}

const ROUTE_LAYOUTS: Partial<Record<keyof StackParamList, RouteLayout>> = {
  Question: { isImmersive: true, hasRail: true },
  SessionBuilder: { isImmersive: true },
  Skim: { isImmersive: true },
  SessionResult: { isImmersive: true },
  Exam: { isImmersive: true, hasRail: true },
  ExamResult: { isImmersive: true },

  ConceptsHome: {
    detail: { routeName: 'ConceptDetail', placeholder: 'concepts.selectCard', needsQuery: true },
  },
  ConceptList: { detail: { routeName: 'ConceptDetail', placeholder: 'concepts.selectCard' } },
  ConceptDetail: { isImmersive: true },
  AtlasTooth: { isImmersive: true },
  TableViewer: { isImmersive: true, isFullScreen: true, isEdgeSwipeDisabled: true },

  WrongNotesHome: { detail: { routeName: 'FolderDetail', placeholder: 'wrongNotes.selectFolder' } },

  NoteEditor: { isImmersive: true, hasRail: true, isEdgeSwipeDisabled: true },

  Licences: { detail: { routeName: 'LicenceText', placeholder: 'licences.selectLicence' } },
};

export function getRouteLayout(routeName: string | undefined): RouteLayout {
  return ROUTE_LAYOUTS[routeName as keyof StackParamList] ?? {};
}

/** Returns the layout of the route at the top of `tabRoute`'s stack. */
export function getTopRouteLayout(tabRoute: Route<string> | undefined): RouteLayout {
  return getRouteLayout(tabRoute && getFocusedRouteNameFromRoute(tabRoute));
}

export function getSidebarWidth({ hasRail }: RouteLayout): number {
  return hasRail ? RAIL_WIDTH : SIDEBAR_WIDTH;
}

export type Pane = 'full' | 'list' | 'detail';

/** Returns the pane of each route of a stack, from the bottom up. */
export function assignPanes(
  routes: readonly { name: string; params?: { query?: string } }[],
  isWide: boolean,
): Pane[] {
  return routes.map(({ name, params }, index) => {
    if (!isWide) return 'full';
    const { detail } = getRouteLayout(name);
    if (!detail)
      return getRouteLayout(routes[index - 1]?.name).detail?.routeName === name ? 'detail' : 'full';
    const hasOpenDetail = routes[index + 1]?.name === detail.routeName;
    return !detail.needsQuery || params?.query || hasOpenDetail ? 'list' : 'full';
  });
}
