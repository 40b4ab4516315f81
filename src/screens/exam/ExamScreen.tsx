import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenFooter } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { GUTTER, SPACING } from '../../constants/layout';
import { countDrafts } from '../../domain/exam/examDrafts';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { useActions } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { LeaveButton } from '../practice/SessionHeader';
import { SessionScreen } from '../practice/SessionScreen';
import { useSessionTimer } from '../practice/useSessionTimer';
import { AnswerSheet } from './AnswerSheet';
import { ExamCountdown } from './ExamCountdown';
import { ExamOverview } from './ExamOverview';
import { ExamQuestion } from './ExamQuestion';
import { useOpenExam, type ExamProps } from './useOpenExam';

function SubmitDialog({ openSession, exam, onClose }: ExamProps & { onClose(): void }) {
  const { submitExam } = useActions('exam');
  const { blankCount } = countDrafts(openSession.questions, exam.drafts);
  return (
    <ConfirmDialog
      variant="primary"
      title={t('exam.submitTitle')}
      message={t('exam.submitMessage', { count: blankCount })}
      confirmLabel={t('exam.confirmSubmit')}
      onConfirm={() => submitExam(exam.sessionId)}
      onClose={onClose}
    />
  );
}

/** A wide window has the answer sheet beside the question; a narrow one has the overview instead. */
function RunningExam(props: ExamProps) {
  const { sessionId, scope } = props.exam;
  const isWide = useIsWide();
  const { showQuestion } = useActions('session');
  useSessionTimer(sessionId, useActions('exam').runExamTimer);
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const [isSubmitOpen, setIsSubmitOpen] = useState(false);
  const openSubmitDialog = () => setIsSubmitOpen(true);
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
        {isWide && (
          <Column shouldFill>
            <AppText role="heading" variant="title" color="onQuestion" numberOfLines={1}>
              {t('exam.title', { name: t(`exam.scopes.${scope}`) })}
            </AppText>
          </Column>
        )}
        <ExamCountdown {...props} />
        {!isWide && (
          <IconButton
            icon="table-cells"
            variant={isOverviewOpen ? 'action' : 'question'}
            label={t('exam.overview')}
            aria-expanded={isOverviewOpen}
            onPress={() => setIsOverviewOpen(!isOverviewOpen)}
          />
        )}
      </Row>
      {isOverviewOpen && !isWide ? (
        <>
          <ExamOverview {...props} onSelect={openQuestion} />
          <ScreenFooter>
            <Button variant="action" label={t('exam.submit')} onPress={openSubmitDialog} />
          </ScreenFooter>
        </>
      ) : (
        <View style={styles.panes}>
          <ExamQuestion
            {...props}
            onFinish={isWide ? openSubmitDialog : () => setIsOverviewOpen(true)}
          />
          {isWide && <AnswerSheet {...props} onSelect={openQuestion} onSubmit={openSubmitDialog} />}
        </View>
      )}
      {isSubmitOpen && <SubmitDialog {...props} onClose={() => setIsSubmitOpen(false)} />}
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

  return (
    <SessionScreen query={query} hasPanes>
      {examProps && <RunningExam {...examProps} />}
    </SessionScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
