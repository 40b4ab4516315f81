import { memo } from 'react';
import { NothingPractisedState } from '../../components/NothingPractisedState';
import { BookmarkButton } from '../../components/question/BookmarkButton';
import { ExpandableQuestion } from '../../components/question/ExpandableQuestion';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppList } from '../../components/ui/AppList';
import { Button } from '../../components/ui/Button';
import { Screen, ScreenFooter, screenStyles } from '../../components/ui/Screen';
import { useEdition } from '../../hooks/useLanguage';
import { useAppStore, useContent } from '../../hooks/useRuntime';
import { useStartSession } from '../../hooks/useStartSession';
import { t } from '../../localization/translate';

const BookmarkRow = memo(function BookmarkRow({ questionId }: { questionId: string }) {
  const edition = useEdition();
  const content = useContent();
  const question = content.findQuestion(questionId);
  return (
    <ExpandableQuestion
      question={question}
      caption={question && edition.getSubjectName(question.subjectId)}
      accessory={!question && <BookmarkButton questionId={questionId} variant="muted" isUndoable />}
    />
  );
});

export function BookmarksScreen() {
  const startSession = useStartSession();
  const questionIds = useAppStore('bookmark', (state) => state.questionIds);
  const questions = useContent().listAvailableQuestions(questionIds);
  const isEmpty = questionIds.length === 0;

  return (
    <Screen>
      <ScreenHeader
        title={t('practice.modes.bookmarks')}
        subtitle={isEmpty ? undefined : t('bookmarks.savedCount', { count: questionIds.length })}
      />
      {isEmpty ? (
        <NothingPractisedState
          title={t('bookmarks.emptyTitle')}
          message={t('bookmarks.emptyMessage')}
        />
      ) : (
        <AppList
          data={questionIds}
          keyExtractor={(questionId) => questionId}
          contentContainerStyle={screenStyles.content}
          renderItem={({ item }) => <BookmarkRow questionId={item} />}
        />
      )}
      {questions.length > 0 && (
        <ScreenFooter>
          <Button
            icon="play"
            label={t('bookmarks.practise')}
            onPress={() => startSession({ mode: 'bookmarks', questions })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
