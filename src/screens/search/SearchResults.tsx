import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { screenStyles } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { CardOutline, SubjectId } from '../../domain/contentModels';
import { useAppStore } from '../../hooks/useRuntime';
import { useIsIndexed } from '../../hooks/useSearchIndex';
import { t } from '../../localization/translate';
import { ConceptList } from '../concepts/ConceptList';
import { QuestionResults } from './QuestionResults';

const RESULT_KINDS = ['cards', 'questions'] as const;

interface SearchResultsProps {
  query: string;
  /** The cards that match `query`. */
  cards: readonly CardOutline[];
  /** Limits the questions to one subject. */
  subjectId?: SubjectId;
}

/** The matching cards, with a switch to the matching questions when there are any. */
export function SearchResults({ query, cards, subjectId }: SearchResultsProps) {
  const questionSearch = useAppStore('search', (search) => search.questions);
  // The cards do not wait for the larger index of the questions.
  const isIndexed = useIsIndexed('questions');
  const [chosenKind, setChosenKind] = useState<(typeof RESULT_KINDS)[number]>('cards');
  const questions = useMemo(
    () =>
      (isIndexed ? questionSearch.search(query) : []).filter(
        (question) => !subjectId || question.subjectId === subjectId,
      ),
    [isIndexed, questionSearch, query, subjectId],
  );
  const counts = { cards: cards.length, questions: questions.length };
  const hasQuestions = questions.length > 0;

  return (
    <>
      {hasQuestions && (
        <View style={screenStyles.toolbar}>
          <SegmentedControl
            label={t('search.kindLabel')}
            values={RESULT_KINDS}
            selectedValue={chosenKind}
            getLabel={(kind) => t(`search.kinds.${kind}`, { count: counts[kind] })}
            onSelect={setChosenKind}
          />
        </View>
      )}
      {hasQuestions && chosenKind === 'questions' ? (
        <QuestionResults key={query} questions={questions} query={query} />
      ) : (
        <ConceptList key={query} cards={cards} query={query} hasSubjectBadges={!subjectId} />
      )}
    </>
  );
}
