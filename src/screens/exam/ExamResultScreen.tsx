import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import type { QuestionOutline } from '../../domain/contentModels';
import { getDraft } from '../../domain/exam/examDrafts';
import {
  filterResultQuestions,
  getOutcome,
  scoreQuestions,
  type ResultFilter,
} from '../../domain/exam/examReview';
import { gradeExam, isPassingVerdict } from '../../domain/exam/examScoring';
import { useContent } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { ResultList } from '../practice/ResultList';
import { ScoreCard } from '../practice/ScoreCard';
import { SessionScreen } from '../practice/SessionScreen';
import { PaperScoreCard } from './PaperScoreCard';
import { ResultFilterCard } from './ResultFilterCard';
import { UnseenScoreCard } from './UnseenScoreCard';
import { useOpenExam, type ExamProps } from './useOpenExam';
import { VerdictCard } from './VerdictCard';

const INITIAL_FILTER: ResultFilter = { outcome: 'all', subjectId: 'all', isFlaggedOnly: false };
const OUTCOME_ICONS = {
  correct: { name: 'circle-check', color: 'onCorrectContainer' },
  wrong: { name: 'circle-xmark', color: 'onWrongContainer' },
  blank: { name: 'circle-minus', color: 'textSecondary' },
} as const;

function ExamResult({ openSession, exam }: ExamProps) {
  const { session, answers } = openSession;
  const grade = gradeExam(exam, useContent().subjects);
  const isPassing = isPassingVerdict(grade.verdict);
  const colors = useColors();
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const applyFilter = (resultFilter: ResultFilter) =>
    filterResultQuestions(openSession.questions, answers, exam.drafts, resultFilter);
  const questions = applyFilter(filter);

  function describeOutcome({ id }: QuestionOutline) {
    const number = session.questionIds.indexOf(id) + 1;
    const label = t(`exam.outcomes.${getOutcome(answers, id)}`, { number });
    return getDraft(exam.drafts, id).isFlagged ? `${label} · ${t('exam.flagged')}` : label;
  }

  function renderOutcomeIcon({ id }: QuestionOutline) {
    const { name, color } = OUTCOME_ICONS[getOutcome(answers, id)];
    return (
      <Column gap="xs">
        <Icon name={name} color={colors[color]} size={20} />
        {getDraft(exam.drafts, id).isFlagged && (
          <Icon name="flag" color={colors.onNoticeContainer} size={18} />
        )}
      </Column>
    );
  }

  return (
    <ResultList
      openSession={openSession}
      questions={questions}
      getCaption={describeOutcome}
      renderAccessory={renderOutcomeIcon}
      closeLabel={t('exam.backToExams')}
    >
      <VerdictCard grade={grade} />
      <ScoreCard
        mood={isPassing ? 'cheering' : 'thinking'}
        isFailing={!isPassing}
        correctCount={grade.correctCount}
        questionCount={grade.questionCount}
        activeMs={Math.min(session.activeMs, exam.timeLimitMs)}
      >
        <Row>
          <Badge tone="notice" icon="circle-info" label={t('exam.estimate')} />
        </Row>
        {session.activeMs >= exam.timeLimitMs && (
          <AppText variant="smallBold" isCentered>
            {t('exam.timedOut')}
          </AppText>
        )}
      </ScoreCard>
      {exam.unseenQuestionIds && (
        <UnseenScoreCard score={scoreQuestions(exam.unseenQuestionIds, answers)} />
      )}
      {grade.papers.map((paper) => (
        <PaperScoreCard key={paper.paper} grade={paper} />
      ))}
      <ResultFilterCard
        filter={filter}
        subjectIds={grade.papers.flatMap((paper) =>
          paper.subjectScores.map((score) => score.subjectId),
        )}
        matchCount={questions.length}
        flaggedCount={applyFilter({ ...filter, isFlaggedOnly: true }).length}
        onChange={setFilter}
      />
      {questions.length === 0 && (
        <Card>
          <AppText isCentered>{t('exam.noMatch')}</AppText>
        </Card>
      )}
    </ResultList>
  );
}

export function ExamResultScreen({ route }: ScreenProps<'ExamResult'>) {
  const { examProps, query } = useOpenExam(route.params.sessionId);
  return <SessionScreen query={query}>{examProps && <ExamResult {...examProps} />}</SessionScreen>;
}
