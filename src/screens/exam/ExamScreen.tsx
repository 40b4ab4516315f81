import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenFooter } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { GUTTER, SPACING } from '../../constants/layout';
import { countDrafts, getDraft } from '../../domain/exam/examDrafts';
import { useActions } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { QuestionBody } from '../practice/QuestionBody';
import { LeaveButton, QuestionCounter } from '../practice/SessionHeader';
import { SessionScreen } from '../practice/SessionScreen';
import { useSessionTimer } from '../practice/useSessionTimer';
import { ExamCountdown } from './ExamCountdown';
import { ExamOverview } from './ExamOverview';
import { useOpenExam, type ExamProps } from './useOpenExam';

function ExamQuestion({ openSession, exam, onFinish }: ExamProps & { onFinish(): void }) {
  const { questions, questionIndex } = openSession;
  const { sessionId } = exam;
  const { showQuestion } = useActions('session');
  const { updateDraft } = useActions('exam');
  const question = questions[questionIndex];
  if (!question) return null;
  const { chosen, isFlagged } = getDraft(exam.drafts, question.id);
  const isLastQuestion = questionIndex === questions.length - 1;

  return (
    <>
      <QuestionBody
        key={question.id}
        question={question}
        chosen={chosen}
        stemAccessory={<QuestionCounter openSession={openSession} color="textSecondary" />}
        onChoose={(index) => updateDraft(sessionId, question.id, { chosen: index })}
      />
      <ScreenFooter>
        <Row>
          <IconButton
            icon="arrow-left"
            variant="question"
            label={t('exam.previous')}
            disabled={questionIndex === 0}
            onPress={() => showQuestion(sessionId, questionIndex - 1)}
          />
          <IconButton
            icon="flag"
            isOutlined={!isFlagged}
            variant={isFlagged ? 'action' : 'question'}
            label={t(isFlagged ? 'exam.removeFlag' : 'exam.addFlag')}
            onPress={() => updateDraft(sessionId, question.id, { isFlagged: !isFlagged })}
          />
          <Column shouldFill>
            <Button
              variant="action"
              trailingIcon="arrow-right"
              label={t(isLastQuestion ? 'exam.finish' : 'question.next')}
              onPress={isLastQuestion ? onFinish : () => showQuestion(sessionId, questionIndex + 1)}
            />
          </Column>
        </Row>
      </ScreenFooter>
    </>
  );
}

function SubmitButton({ openSession, exam }: ExamProps) {
  const { submitExam } = useActions('exam');
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  return (
    <ScreenFooter>
      <Button variant="action" label={t('exam.submit')} onPress={() => setIsConfirmOpen(true)} />
      {isConfirmOpen && (
        <ConfirmDialog
          variant="primary"
          title={t('exam.submitTitle')}
          message={t('exam.submitMessage', {
            count: countDrafts(openSession.questions, exam.drafts).blankCount,
          })}
          confirmLabel={t('exam.confirmSubmit')}
          onConfirm={() => submitExam(exam.sessionId)}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </ScreenFooter>
  );
}

function RunningExam(props: ExamProps) {
  const { sessionId } = props.exam;
  const { showQuestion } = useActions('session');
  useSessionTimer(sessionId, useActions('exam').runExamTimer);
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const openQuestion = useCallback(
    (index: number) => {
      showQuestion(sessionId, index);
      setIsOverviewOpen(false);
    },
    [showQuestion, sessionId],
  );

  return (
    <>
      <Row shouldSpread style={styles.header}>
        <LeaveButton />
        <ExamCountdown {...props} />
        <IconButton
          icon="table-cells"
          variant={isOverviewOpen ? 'action' : 'question'}
          label={t('exam.overview')}
          aria-expanded={isOverviewOpen}
          onPress={() => setIsOverviewOpen(!isOverviewOpen)}
        />
      </Row>
      {isOverviewOpen ? (
        <>
          <ExamOverview {...props} onSelect={openQuestion} />
          <SubmitButton {...props} />
        </>
      ) : (
        <ExamQuestion {...props} onFinish={() => setIsOverviewOpen(true)} />
      )}
    </>
  );
}

export function ExamScreen({ route, navigation }: ScreenProps<'Exam'>) {
  const { sessionId } = route.params;
  const { examProps, query } = useOpenExam(sessionId);
  const isSubmitted = Boolean(examProps?.openSession.session.finishedAt);

  useEffect(() => {
    if (isSubmitted) navigation.replace('ExamResult', { sessionId });
  }, [isSubmitted, navigation, sessionId]);

  return <SessionScreen query={query}>{examProps && <RunningExam {...examProps} />}</SessionScreen>;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
