import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenFooter } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import {
  getDraft,
  isStruck,
  toggleChoice,
  toggleStrike,
  type DraftChanges,
} from '../../domain/exam/examDrafts';
import { useActions } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { QuestionBody } from '../practice/QuestionBody';
import { QuestionCounter } from '../practice/SessionHeader';
import type { ExamProps } from './useOpenExam';

export function ExamQuestion({ openSession, exam, onFinish }: ExamProps & { onFinish(): void }) {
  const { questions, questionIndex } = openSession;
  const { sessionId } = exam;
  const { showQuestion } = useActions('session');
  const { updateDraft } = useActions('exam');
  const question = questions[questionIndex];
  if (!question) return null;
  const draft = getDraft(exam.drafts, question.id);
  const changeDraft = (changes: DraftChanges) => updateDraft(sessionId, question.id, changes);
  const isLastQuestion = questionIndex === questions.length - 1;

  // The footer is outside the keyed body, so that a screen reader's focus stays on Next.
  return (
    <Column shouldFill>
      <QuestionBody
        key={question.id}
        question={question}
        chosen={draft.chosen}
        stemAccessory={<QuestionCounter openSession={openSession} color="textSecondary" />}
        onChoose={(index) => changeDraft(toggleChoice(draft, index))}
        strikes={{
          isStruck: (index) => isStruck(draft, index),
          onToggle: (index) => changeDraft(toggleStrike(draft, index)),
        }}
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
            isOutlined={!draft.isFlagged}
            variant={draft.isFlagged ? 'action' : 'question'}
            label={t(draft.isFlagged ? 'exam.removeFlag' : 'exam.addFlag')}
            onPress={() => changeDraft({ isFlagged: !draft.isFlagged })}
          />
          <IconButton
            icon="eraser"
            variant="question"
            label={t('exam.clearAnswer')}
            disabled={draft.chosen === null}
            onPress={() => changeDraft({ chosen: null })}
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
    </Column>
  );
}
