import { View } from 'react-native';
import { SendToNoteButton } from '../../../components/notes/SendToNoteButton';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { RADIUS, SPACING } from '../../../constants/layout';
import { listUnreadCards, type CardStates } from '../../../domain/concepts/cardStates';
import type { TopicSection } from '../../../domain/concepts/topicRows';
import { useContent } from '../../../hooks/useRuntime';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useStartSession } from '../../../hooks/useStartSession';
import { createThemedStyles } from '../../../hooks/useTheme';
import { t } from '../../../localization/translate';

interface TopicActionsProps {
  section: TopicSection;
  states: CardStates;
  onOpenCard(conceptId: string): void;
}

/** Leads to the first unread card, or to recall mode once every listed card has been read. */
export function TopicActions({ section, states, onOpenCard }: TopicActionsProps) {
  const { topic, listedCards, readCount } = section;
  const styles = useStyles();
  const navigation = useStackNavigation();
  const startSession = useStartSession();
  const questions = useContent().listTopicQuestions(topic.id);
  const [firstUnreadCard] = listUnreadCards(states, listedCards);

  function startRecall() {
    const conceptIds = listedCards.map(({ id }) => id);
    const [conceptId] = conceptIds;
    if (conceptId) navigation.navigate('ConceptDetail', { conceptId, conceptIds, isRecall: true });
  }

  return (
    <View style={styles.actions}>
      {firstUnreadCard ? (
        <Button
          isCompact
          icon="book-open"
          label={t(readCount === 0 ? 'topics.startReading' : 'topics.continueReading')}
          onPress={() => onOpenCard(firstUnreadCard.id)}
          style={styles.button}
        />
      ) : (
        <Button
          isCompact
          icon="eye-slash"
          label={t('topics.recall')}
          onPress={startRecall}
          style={styles.button}
        />
      )}
      {/* These wrap together, so that the round button is never alone on a line. */}
      <Row style={styles.group}>
        {questions.length > 0 && (
          <Button
            isCompact
            variant="secondary"
            icon="play"
            label={t('topics.quiz', { count: questions.length })}
            onPress={() => startSession({ mode: 'topic', subjectId: topic.subjectId, questions })}
            style={styles.button}
          />
        )}
        <SendToNoteButton
          references={listedCards.map(({ id }) => ({ kind: 'concept', refId: id }))}
          label={t('notes.sendTopic')}
          iconVariant="muted"
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  group: { flexGrow: 1, maxWidth: '100%' },
  button: { flexShrink: 1, flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
}));
