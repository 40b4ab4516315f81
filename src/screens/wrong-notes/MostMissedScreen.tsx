import { LoadingState } from '../../components/LoadingState';
import { ExpandableQuestion } from '../../components/question/ExpandableQuestion';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppList } from '../../components/ui/AppList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, screenStyles } from '../../components/ui/Screen';
import type { MissCount } from '../../domain/wrong-notes/wrongNotes';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useContent } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { buildMostMissedQuery } from '../../stores/wrong-notes/wrongNoteQueries';
import { ResolveAction } from './ResolveAction';

function MostMissedList({ missCounts }: { missCounts: readonly MissCount[] }) {
  const content = useContent();
  const rows = missCounts.filter(({ questionId }) => content.findQuestion(questionId));
  if (rows.length === 0) {
    return (
      <EmptyState
        mood="cheering"
        title={t('wrongNotes.mostMissed.emptyTitle')}
        message={t('wrongNotes.mostMissed.emptyMessage')}
      />
    );
  }
  return (
    <>
      <AppList
        data={rows}
        keyExtractor={({ questionId }) => questionId}
        contentContainerStyle={screenStyles.content}
        renderItem={({ item: { questionId, missCount, attemptCount } }) => (
          <ExpandableQuestion
            question={content.findQuestion(questionId)}
            caption={t('wrongNotes.mostMissed.caption', { missCount, attemptCount })}
          />
        )}
      />
      <ResolveAction
        label={t('wrongNotes.mostMissed.resolve', { count: rows.length })}
        questionIds={rows.map(({ questionId }) => questionId)}
      />
    </>
  );
}

export function MostMissedScreen() {
  const query = useDatabaseQuery(buildMostMissedQuery);
  return (
    <Screen>
      <ScreenHeader
        title={t('wrongNotes.mostMissed.title')}
        subtitle={t('wrongNotes.mostMissed.subtitle')}
      />
      {!query.data || query.isError ? (
        <LoadingState query={query} />
      ) : (
        <MostMissedList missCounts={query.data} />
      )}
    </Screen>
  );
}
