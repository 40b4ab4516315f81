import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ExpandableQuestion } from '../../components/question/ExpandableQuestion';
import { AppList } from '../../components/ui/AppList';
import { Button } from '../../components/ui/Button';
import { ScreenFooter, screenStyles } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { GUTTER, ROWS_BELOW_HEADER_COUNT } from '../../constants/layout';
import type { QuestionOutline } from '../../domain/contentModels';
import { listMissedQuestions, type OpenSession } from '../../domain/practice/openSession';
import { useActions } from '../../hooks/useRuntime';
import { useCloseScreen, useStackNavigation } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';

interface ResultListProps {
  openSession: OpenSession;
  questions: readonly QuestionOutline[];
  getCaption?(question: QuestionOutline): string;
  renderAccessory?(question: QuestionOutline): ReactNode;
  closeLabel: string;
  /** The main button, when something other than a retry comes next. */
  nextAction?: ReactNode;
  /** Shown above the questions. */
  children: ReactNode;
}

/** The body of a result screen: a summary, questions with their explanations, and the actions. */
export function ResultList({
  openSession,
  questions,
  getCaption,
  renderAccessory,
  closeLabel,
  nextAction,
  children,
}: ResultListProps) {
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const { startSession } = useActions('session');
  const missedQuestions = listMissedQuestions(openSession);
  const hasMisses = missedQuestions.length > 0;
  const buttonStyle = nextAction ? styles.minorButton : styles.button;

  function retryMissed() {
    // A retry after a re-solve is part of that re-solve.
    const { mode, folderId } = openSession.session;
    const retryMode = mode === 'allFolders' ? mode : 'retry';
    navigation.replace('Question', {
      sessionId: startSession({ mode: retryMode, folderId, questions: missedQuestions }),
    });
  }

  return (
    <>
      <AppList
        data={questions}
        initialNumToRender={ROWS_BELOW_HEADER_COUNT}
        contentContainerStyle={[
          screenStyles.content,
          styles.content,
          questions.length === 0 && styles.centered,
        ]}
        ListHeaderComponent={<Column gap="md">{children}</Column>}
        renderItem={({ item }) => (
          <ExpandableQuestion
            question={item}
            chosen={openSession.answers[item.id]?.chosen}
            caption={getCaption?.(item)}
            leadingAccessory={renderAccessory?.(item)}
          />
        )}
      />
      <ScreenFooter>
        {nextAction}
        <Row shouldSpread>
          {hasMisses && (
            <Button
              variant={nextAction ? 'subtle' : 'action'}
              label={t('result.retryMissed')}
              onPress={retryMissed}
              style={buttonStyle}
            />
          )}
          <Button
            variant={hasMisses || nextAction ? 'subtle' : 'action'}
            label={closeLabel}
            onPress={closeScreen}
            style={buttonStyle}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: GUTTER },
  // Two buttons share a row only where each gets this width.
  button: { flexGrow: 1, flexBasis: 240 },
  minorButton: { flexGrow: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
