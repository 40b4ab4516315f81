import { StyleSheet, View } from 'react-native';
import { BookmarkButton } from '../../components/question/BookmarkButton';
import { SendToNoteButton } from '../../components/notes/SendToNoteButton';
import { AppText } from '../../components/ui/AppText';
import { Button, BUTTON_HEIGHT } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import type { OpenSession } from '../../domain/practice/openSession';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { useActions } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { GuessToggle } from './GuessToggle';
import { QuestionBody } from './QuestionBody';
import { SessionHeader } from './SessionHeader';
import { SessionScreen } from './SessionScreen';
import { useOpenSession } from './useOpenSession';
import { useSessionTimer } from './useSessionTimer';

function CurrentQuestion({ openSession }: { openSession: OpenSession }) {
  const { session, questions, questionIndex, answers } = openSession;
  const navigation = useStackNavigation();
  const isWide = useIsWide();
  const { answerQuestion, toggleGuessed, showQuestion, runTimer } = useActions('session');
  useSessionTimer(session.id, runTimer);

  const question = questions[questionIndex];
  if (!question) return null;
  const answer = answers[question.id];
  const isLastQuestion = questionIndex === questions.length - 1;

  function showNextStep() {
    if (isLastQuestion) navigation.replace('SessionResult', { sessionId: session.id });
    else showQuestion(session.id, questionIndex + 1);
  }

  return (
    <>
      <SessionHeader openSession={openSession}>
        <SendToNoteButton
          references={[{ kind: 'question', refId: question.id }]}
          iconVariant="question"
          // The block would show the answer.
          isDisabled={!answer}
        />
        <BookmarkButton questionId={question.id} variant="question" />
      </SessionHeader>
      <QuestionBody
        key={question.id}
        question={question}
        chosen={answer?.chosen ?? null}
        onChoose={answer ? undefined : (chosen) => answerQuestion(session.id, chosen)}
        hasStemPane={isWide}
      >
        {/* The prompt holds the button's space, so the choices do not move on an answer. */}
        {answer ? (
          <Row shouldSpread>
            {answer.correct && (
              <GuessToggle
                isGuessed={answer.isGuessed}
                onToggle={() => toggleGuessed(session.id, question.id)}
              />
            )}

            <Button
              variant="action"
              trailingIcon="arrow-right"
              label={t(isLastQuestion ? 'question.seeResults' : 'question.next')}
              onPress={showNextStep}
              style={styles.next}
            />
          </Row>
        ) : (
          <View style={styles.prompt}>
            <AppText variant="heading" color="onQuestion" isCentered>
              {t(question.type === 'ox' ? 'question.promptTrueFalse' : 'question.promptChoice')}
            </AppText>
          </View>
        )}
      </QuestionBody>
    </>
  );
}

export function QuestionScreen({ route }: ScreenProps<'Question'>) {
  const { openSession, query } = useOpenSession(route.params.sessionId);
  return (
    <SessionScreen query={query} hasPanes>
      {openSession && <CurrentQuestion openSession={openSession} />}
    </SessionScreen>
  );
}

const styles = StyleSheet.create({
  next: { flexGrow: 1 },
  prompt: { minHeight: BUTTON_HEIGHT, justifyContent: 'center' },
});
