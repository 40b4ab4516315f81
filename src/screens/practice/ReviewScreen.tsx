import countBy from 'lodash/countBy';
import { useState } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { NothingPractisedState } from '../../components/NothingPractisedState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppScrollView } from '../../components/ui/AppScrollView';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconCircle } from '../../components/ui/IconCircle';
import { Mascot } from '../../components/ui/Mascot';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import { rankReviews } from '../../domain/plan/questionSelection';
import type { Assessment } from '../../domain/stats/readiness';
import { combineStatuses, useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useEdition } from '../../hooks/useLanguage';
import { useProgress } from '../../hooks/useProgress';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatRelativeDate } from '../../localization/format';
import { formatInteger, t } from '../../localization/translate';
import type { Progress } from '../../stores/practice/progressQuery';
import { buildReadinessQuery } from '../../stores/stats/readinessQuery';
import { SessionLengthPicker } from './SessionLengthPicker';
import { useRemainingReviewCount } from './useRemainingReviewCount';

interface ReviewProps {
  progress: Progress;
  assessment: Assessment;
}

function DueQuestions({ progress, assessment, limit }: ReviewProps & { limit: number }) {
  const edition = useEdition();
  const { content, services } = useRuntime();
  const navigation = useStackNavigation();
  const { startSession } = useActions('session');
  const context = { ...assessment, syllabus: content, now: services.getTime() };
  const reviews = rankReviews(context, progress.reviewQueue.dueQuestionIds);
  const questions = reviews.slice(0, limit).map(({ question }) => question);
  const deferredCount = reviews.length - questions.length;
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
              {deferredCount > 0 && ` ${t('review.deferred', { count: deferredCount })}`}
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

function ReviewContent(props: ReviewProps) {
  const { dueQuestionIds, nextDueDate } = props.progress.reviewQueue;
  const today = useToday();
  const remainingCount = useRemainingReviewCount(props.progress);
  const [isLimitLifted, setIsLimitLifted] = useState(false);
  const limit = isLimitLifted ? dueQuestionIds.length : remainingCount;

  if (limit > 0) return <DueQuestions {...props} limit={limit} />;
  if (dueQuestionIds.length > 0) {
    const message = t('review.deferred', { count: dueQuestionIds.length });
    return (
      <EmptyState mood="cheering" title={t('review.limitTitle')} message={message}>
        <Button
          variant="secondary"
          label={t('review.reviewMore')}
          onPress={() => setIsLimitLifted(true)}
        />
      </EmptyState>
    );
  }
  if (nextDueDate === null) {
    return (
      <NothingPractisedState title={t('review.emptyTitle')} message={t('review.emptyMessage')} />
    );
  }
  const message = t('review.nextDue', { date: formatRelativeDate(nextDueDate, today) });
  return <EmptyState mood="cheering" title={t('review.doneTitle')} message={message} />;
}

export function ReviewScreen() {
  const progress = useProgress();
  const assessment = useDatabaseQuery(buildReadinessQuery);
  const status = combineStatuses(progress, assessment);
  return (
    <Screen>
      <ScreenHeader title={t('practice.modes.review')} />
      {!progress.data || !assessment.data || status.isError ? (
        <LoadingState query={status} />
      ) : (
        <ReviewContent progress={progress.data} assessment={assessment.data} />
      )}
    </Screen>
  );
}
