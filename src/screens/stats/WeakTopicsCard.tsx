import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/layout';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import {
  WEAK_TOPIC_DAY_COUNT,
  WEAK_TOPIC_MIN_ATTEMPTS,
  type TopicTotals,
} from '../../domain/stats/weakTopics';
import { useEdition } from '../../hooks/useLanguage';
import { useAppStore, useContent } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStartSession } from '../../hooks/useStartSession';
import { formatAccuracy, formatTotals } from '../../localization/format';
import { t } from '../../localization/translate';

function WeakTopicRow({ totals }: { totals: TopicTotals }) {
  const { subjectId, topicId } = totals;
  const edition = useEdition();
  const topic = edition.getTopicName({ id: topicId, subjectId });
  const content = useContent();
  const navigation = useStackNavigation();
  const startSession = useStartSession();
  const sessionLength = useAppStore('preference', (state) => state.preferences.sessionLength);

  function practiseTopic() {
    const questions = content.listTopicQuestions(topicId);
    startSession({ mode: 'topic', subjectId, questions }, sessionLength);
  }

  return (
    <Row shouldSpread>
      <Row gap="md" style={styles.summary}>
        <IconCircle {...SUBJECT_STYLES[subjectId]} />
        <Column shouldFill>
          <AppText variant="smallBold">{topic}</AppText>
          <AppText variant="caption" color="textSecondary">
            {edition.getSubjectName(subjectId)}
          </AppText>
          <AppText
            variant="caption"
            color="onWrongContainer"
            accessibilityLabel={`${formatAccuracy(totals)}, ${formatTotals(totals)}`}
          >
            {`${formatAccuracy(totals)} · ${totals.correctCount}/${totals.attemptCount}`}
          </AppText>
        </Column>
      </Row>
      <Row style={styles.actions}>
        <IconButton
          icon="book-open"
          variant="muted"
          label={t('stats.readTopic', { topic })}
          onPress={() => navigation.push('ConceptList', { subjectId, topicId })}
        />
        <IconButton
          icon="play"
          variant="primary"
          label={t('stats.practiseTopic', { topic })}
          onPress={practiseTopic}
        />
      </Row>
    </Row>
  );
}

export function WeakTopicsCard({ topics }: { topics: readonly TopicTotals[] }) {
  return (
    <Card style={styles.card}>
      <Column>
        <AppText role="heading" variant="heading">
          {t('stats.weakTopics')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t(topics.length > 0 ? 'stats.weakTopicsHint' : 'stats.noWeakTopics', {
            dayCount: WEAK_TOPIC_DAY_COUNT,
            attemptCount: WEAK_TOPIC_MIN_ATTEMPTS,
          })}
        </AppText>
      </Column>
      {topics.map((totals) => (
        <WeakTopicRow key={totals.topicId} totals={totals} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  // The buttons wrap below the summary only when it would get less than this width.
  summary: { flexGrow: 1, flexBasis: 150 },
  actions: { marginLeft: 'auto' },
});
