import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Row } from '../../components/ui/Stack';
import type { QuestionOutline } from '../../domain/contentModels';
import {
  gradeExam,
  isPassingVerdict,
  OVERALL_PASS_PERCENT,
  PAPER_PASS_PERCENT,
} from '../../domain/exam/examScoring';
import { listMissedQuestions } from '../../domain/practice/openSession';
import { useContent } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { ResultList } from '../practice/ResultList';
import { ScoreCard } from '../practice/ScoreCard';
import { SessionScreen } from '../practice/SessionScreen';
import { PaperScoreCard } from './PaperScoreCard';
import { useOpenExam, type ExamProps } from './useOpenExam';

const QUESTION_FILTERS = ['all', 'missed'] as const;
const PASS_PERCENTS = { paperPercent: PAPER_PASS_PERCENT, overallPercent: OVERALL_PASS_PERCENT };
const OUTCOME_ICONS = {
  correct: { name: 'circle-check', color: 'onCorrectContainer' },
  wrong: { name: 'circle-xmark', color: 'onWrongContainer' },
  blank: { name: 'circle-minus', color: 'textSecondary' },
} as const;

function ExamResult({ openSession, exam }: ExamProps) {
  const grade = gradeExam(exam, useContent().subjects);
  const colors = useColors();
  const [filter, setFilter] = useState<(typeof QUESTION_FILTERS)[number]>('all');
  const questions = filter === 'all' ? openSession.questions : listMissedQuestions(openSession);

  function getOutcome({ id }: QuestionOutline) {
    const answer = openSession.answers[id];
    if (!answer) return 'blank';
    return answer.correct ? 'correct' : 'wrong';
  }

  function describeOutcome(question: QuestionOutline) {
    const number = openSession.session.questionIds.indexOf(question.id) + 1;
    return t(`exam.outcomes.${getOutcome(question)}`, { number });
  }

  function renderOutcomeIcon(question: QuestionOutline) {
    const { name, color } = OUTCOME_ICONS[getOutcome(question)];
    return <Icon name={name} color={colors[color]} size={20} />;
  }

  return (
    <ResultList
      openSession={openSession}
      questions={questions}
      getCaption={describeOutcome}
      renderAccessory={renderOutcomeIcon}
      closeLabel={t('exam.backToExams')}
    >
      <ScoreCard
        headline={t(`exam.verdicts.${grade.verdict}.title`)}
        mood={isPassingVerdict(grade.verdict) ? 'cheering' : 'thinking'}
        correctCount={grade.correctCount}
        questionCount={grade.questionCount}
        activeMs={Math.min(openSession.session.activeMs, exam.timeLimitMs)}
      >
        <Row>
          <Badge tone="notice" icon="circle-info" label={t('exam.estimate')} />
        </Row>
        <AppText variant="small" color="textSecondary" isCentered>
          {t(`exam.verdicts.${grade.verdict}.message`, PASS_PERCENTS)}
        </AppText>
        {openSession.session.activeMs >= exam.timeLimitMs && (
          <AppText variant="smallBold" isCentered>
            {t('exam.timedOut')}
          </AppText>
        )}
      </ScoreCard>
      {grade.papers.map((paper) => (
        <PaperScoreCard key={paper.paper} grade={paper} />
      ))}
      <SegmentedControl
        label={t('exam.filterLabel')}
        values={QUESTION_FILTERS}
        selectedValue={filter}
        getLabel={(value) => t(`exam.filters.${value}`)}
        onSelect={setFilter}
      />
      {questions.length === 0 && (
        <Card>
          <AppText isCentered>{t('exam.nothingMissed')}</AppText>
        </Card>
      )}
    </ResultList>
  );
}

export function ExamResultScreen({ route }: ScreenProps<'ExamResult'>) {
  const { examProps, query } = useOpenExam(route.params.sessionId);
  return <SessionScreen query={query}>{examProps && <ExamResult {...examProps} />}</SessionScreen>;
}
