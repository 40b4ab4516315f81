import type {
  NavigationProp,
  NavigatorScreenParams,
  RouteProp,
  StackActionHelpers,
  StackNavigationState,
} from '@react-navigation/native';
import type { Licence } from '../content/licences';
import type { CardCategory } from '../domain/concepts/cardCategories';
import type { SubjectId } from '../domain/contentModels';
import type { ToothView } from '../domain/figures/atlas';
import type { Language } from '../domain/language';
import type { LocalDate } from '../domain/localDate';

/** Selects the cards of a list. A card that is opened from the list pages through the same ones. */
export type CardFilter = { subjectId?: SubjectId; topicId?: string; query?: string };

/** Every tab has its own stack, and every stack can show any of these routes. */
export type StackParamList = {
  PracticeHome: undefined;
  Question: { sessionId: string };
  SessionResult: { sessionId: string };
  Review: undefined;
  Bookmarks: undefined;
  SessionBuilder: undefined;
  Skim: { questionIds: readonly string[] };
  ExamHome: undefined;
  Exam: { sessionId: string };
  ExamResult: { sessionId: string };

  ConceptsHome: Pick<CardFilter, 'query'> | undefined;
  ConceptList: CardFilter & { subjectId: SubjectId; category?: CardCategory };
  /** Shows `conceptId` and pages through `conceptIds`, in recall mode if `isRecall` is set. */
  ConceptDetail: {
    conceptId: string;
    conceptIds?: readonly string[];
    isRecall?: boolean;
    /** The session that opens after the last card. */
    nextSessionId?: string;
  };
  ToothAtlas: undefined;
  /** Two `toothIds` are compared side by side. */
  AtlasTooth: { toothIds: readonly string[]; view?: ToothView };
  TableViewer: { conceptId: string; tableIndex: number; language: Language };

  WrongNotesHome: undefined;
  MostMissed: undefined;
  FolderDetail: { folderId: string; date: LocalDate };

  StatsHome: undefined;

  NotesHome: undefined;
  NoteEditor: { noteId: string };

  SettingsHome: undefined;
  ErrorMarks: undefined;
  Licences: undefined;
  LicenceText: Licence;
};

export type TabName =
  'PracticeTab' | 'ConceptsTab' | 'WrongNotesTab' | 'StatsTab' | 'NotesTab' | 'SettingsTab';

export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

/** `navigate` also accepts a tab name, because a stack passes unknown routes on to its parent. */
export type StackNavigation = NavigationProp<
  StackParamList & TabParamList,
  keyof StackParamList,
  undefined,
  StackNavigationState<StackParamList & TabParamList>
> &
  StackActionHelpers<StackParamList>;

export interface ScreenProps<Name extends keyof StackParamList> {
  route: RouteProp<StackParamList, Name>;
  navigation: StackNavigation;
}
