import countBy from 'lodash/countBy';
import { LoadingState } from '../../components/LoadingState';
import { NothingPractisedState } from '../../components/NothingPractisedState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppScrollView } from '../../components/ui/AppScrollView';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconCircle } from '../../components/ui/IconCircle';
import { Mascot } from '../../components/ui/Mascot';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import { useEdition } from '../../hooks/useLanguage';
import { useProgress } from '../../hooks/useProgress';
import { useActions, useContent } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatRelativeDate } from '../../localization/format';
import { formatInteger, t } from '../../localization/translate';
import { SessionLengthPicker } from './SessionLengthPicker';

function DueQuestions({ questionIds }: { questionIds: readonly string[] }) {
  const edition = useEdition();
  const content = useContent();
  const navigation = useStackNavigation();
  const { startSession } = useActions('session');
  const questions = content.listAvailableQuestions(questionIds);
  const countsBySubject = countBy(questions, (question) => question.subjectId);

  function startReview(questionCount: number) {
    const sessionId = startSession({
      mode: 'review',
      questions: questions.slice(0, questionCount),
    });
    navigation.replace('Question', { sessionId });
  }

  return (
    <AppScrollView contentContainerStyle={screenStyles.content}>
      <Card>
        <Row gap="md">
          <Column shouldFill gap="xs">
            <AppText role="heading" variant="title">
              {t('review.dueTitle', { count: questions.length })}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {t('review.explanation')}
            </AppText>
          </Column>
          <Mascot size={80} />
        </Row>
        <Column gap="md">
          <SessionLengthPicker
            preferenceName="reviewLength"
            poolSize={questions.length}
            onStart={startReview}
          />
        </Column>
      </Card>
      <Card>
        <AppText role="heading" variant="heading">
          {t('review.bySubject')}
        </AppText>
        {content.subjects.map(({ id }) => {
          const dueCount = countsBySubject[id];
          if (dueCount === undefined) return null;
          return (
            <Row key={id} gap="md">
              <IconCircle {...SUBJECT_STYLES[id]} />
              <Column shouldFill>
                <AppText variant="smallBold">{edition.getSubjectName(id)}</AppText>
              </Column>
              <AppText variant="heading">{formatInteger(dueCount)}</AppText>
            </Row>
          );
        })}
      </Card>
    </AppScrollView>
  );
}

export function ReviewScreen() {
  const query = useProgress();
  const queue = query.data?.reviewQueue;
  const today = useToday();

  function renderContent() {
    if (!queue || query.isError) return <LoadingState query={query} />;
    if (queue.dueQuestionIds.length > 0) return <DueQuestions questionIds={queue.dueQuestionIds} />;
    if (queue.nextDueDate === null) {
      return (
        <NothingPractisedState title={t('review.emptyTitle')} message={t('review.emptyMessage')} />
      );
    }
    const date = formatRelativeDate(queue.nextDueDate, today);
    return (
      <EmptyState
        mood="cheering"
        title={t('review.doneTitle')}
        message={t('review.nextDue', { date })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('practice.modes.review')} />
      {renderContent()}
    </Screen>
  );
}
