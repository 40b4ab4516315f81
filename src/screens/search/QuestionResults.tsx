import { ExpandableQuestion } from '../../components/question/ExpandableQuestion';
import { AppList } from '../../components/ui/AppList';
import { Button } from '../../components/ui/Button';
import { screenStyles } from '../../components/ui/Screen';
import type { QuestionOutline } from '../../domain/contentModels';
import { useEdition } from '../../hooks/useLanguage';
import { useAppStore } from '../../hooks/useRuntime';
import { useStartSession } from '../../hooks/useStartSession';
import { t } from '../../localization/translate';

interface QuestionResultsProps {
  questions: readonly QuestionOutline[];
  query: string;
}

export function QuestionResults({ questions, query }: QuestionResultsProps) {
  const edition = useEdition();
  const { findSnippet } = useAppStore('search', (search) => search.questions);
  const startSession = useStartSession();
  const sessionLength = useAppStore('preference', (state) => state.preferences.sessionLength);
  return (
    <AppList
      data={questions}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={
        <Button
          isCompact
          icon="play"
          label={t('search.practise')}
          onPress={() => startSession({ mode: 'search', questions }, sessionLength)}
        />
      }
      renderItem={({ item }) => (
        <ExpandableQuestion
          question={item}
          query={query}
          caption={
            findSnippet(item, query, edition.language) ?? edition.getSubjectName(item.subjectId)
          }
        />
      )}
    />
  );
}
