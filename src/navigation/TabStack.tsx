import { useIsFocused } from '@react-navigation/native';
import { ScreenVisibilityContext } from '../hooks/useScreenPlacement';
import { AtlasToothScreen } from '../screens/concepts/atlas/AtlasToothScreen';
import { ToothAtlasScreen } from '../screens/concepts/atlas/ToothAtlasScreen';
import { ConceptDetailScreen } from '../screens/concepts/ConceptDetailScreen';
import { ConceptListScreen } from '../screens/concepts/ConceptListScreen';
import { ConceptsHomeScreen } from '../screens/concepts/ConceptsHomeScreen';
import { TableViewerScreen } from '../screens/concepts/TableViewerScreen';
import { BookmarksScreen } from '../screens/practice/BookmarksScreen';
import { ExamHomeScreen } from '../screens/exam/ExamHomeScreen';
import { ExamResultScreen } from '../screens/exam/ExamResultScreen';
import { ExamScreen } from '../screens/exam/ExamScreen';
import { NoteEditorScreen } from '../screens/notes/NoteEditorScreen';
import { NotesHomeScreen } from '../screens/notes/NotesHomeScreen';
import { PracticeHomeScreen } from '../screens/practice/PracticeHomeScreen';
import { QuestionScreen } from '../screens/practice/QuestionScreen';
import { ReviewScreen } from '../screens/practice/ReviewScreen';
import { SessionBuilderScreen } from '../screens/practice/builder/SessionBuilderScreen';
import { SkimScreen } from '../screens/practice/builder/SkimScreen';
import { SessionResultScreen } from '../screens/practice/SessionResultScreen';
import { StatsHomeScreen } from '../screens/stats/StatsHomeScreen';
import { ErrorMarksScreen } from '../screens/settings/ErrorMarksScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { LicenceTextScreen } from '../screens/settings/LicenceTextScreen';
import { SettingsHomeScreen } from '../screens/settings/SettingsHomeScreen';
import { FolderDetailScreen } from '../screens/wrong-notes/FolderDetailScreen';
import { MostMissedScreen } from '../screens/wrong-notes/MostMissedScreen';
import { WrongNotesHomeScreen } from '../screens/wrong-notes/WrongNotesHomeScreen';
import type { TabName } from './routes';
import { SplitStack } from './SplitStack';
import { TABS } from './tabs';

export function TabStack({ route }: { route: { name: TabName } }) {
  return (
    <ScreenVisibilityContext value={useIsFocused()}>
      <SplitStack.Navigator initialRouteName={TABS[route.name].rootRouteName}>
        <SplitStack.Screen name="PracticeHome" component={PracticeHomeScreen} />
        <SplitStack.Screen name="Question" component={QuestionScreen} />
        <SplitStack.Screen name="SessionResult" component={SessionResultScreen} />
        <SplitStack.Screen name="Review" component={ReviewScreen} />
        <SplitStack.Screen name="Bookmarks" component={BookmarksScreen} />
        <SplitStack.Screen name="SessionBuilder" component={SessionBuilderScreen} />
        <SplitStack.Screen name="Skim" component={SkimScreen} />
        <SplitStack.Screen name="ExamHome" component={ExamHomeScreen} />
        <SplitStack.Screen name="Exam" component={ExamScreen} />
        <SplitStack.Screen name="ExamResult" component={ExamResultScreen} />

        <SplitStack.Screen name="ConceptsHome" component={ConceptsHomeScreen} />
        <SplitStack.Screen name="ConceptList" component={ConceptListScreen} />
        <SplitStack.Screen name="ConceptDetail" component={ConceptDetailScreen} />
        <SplitStack.Screen name="ToothAtlas" component={ToothAtlasScreen} />
        <SplitStack.Screen name="AtlasTooth" component={AtlasToothScreen} />
        <SplitStack.Screen name="TableViewer" component={TableViewerScreen} />

        <SplitStack.Screen name="WrongNotesHome" component={WrongNotesHomeScreen} />
        <SplitStack.Screen name="MostMissed" component={MostMissedScreen} />
        <SplitStack.Screen name="FolderDetail" component={FolderDetailScreen} />

        <SplitStack.Screen name="StatsHome" component={StatsHomeScreen} />

        <SplitStack.Screen name="NotesHome" component={NotesHomeScreen} />
        <SplitStack.Screen name="NoteEditor" component={NoteEditorScreen} />

        <SplitStack.Screen name="SettingsHome" component={SettingsHomeScreen} />
        <SplitStack.Screen name="ErrorMarks" component={ErrorMarksScreen} />
        <SplitStack.Screen name="Licences" component={LicencesScreen} />
        <SplitStack.Screen name="LicenceText" component={LicenceTextScreen} />
      </SplitStack.Navigator>
    </ScreenVisibilityContext>
  );
}
