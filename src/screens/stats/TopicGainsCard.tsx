import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/layout';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import { sumTotals } from '../../domain/stats/accuracy';
import type { Assessment, TopicGain } from '../../domain/stats/readiness';
import type { StudyHistory } from '../../domain/stats/studyHistory';
import { useEdition } from '../../hooks/useLanguage';
import { useAppStore, useContent } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStartSession } from '../../hooks/useStartSession';
import { formatAccuracy } from '../../localization/format';
import { t } from '../../localization/translate';

const LISTED_TOPIC_COUNT = 5;

function TopicGainRow({ gain, history }: { gain: TopicGain; history: StudyHistory }) {
  const { id: topicId, subjectId } = gain.topic;
  const edition = useEdition();
  const topic = edition.getTopicName(gain.topic);
  const content = useContent();
  const navigation = useStackNavigation();
  const startSession = useStartSession();
  const sessionLength = useAppStore('preference', (state) => state.preferences.sessionLength);
  const questions = content.listTopicQuestions(topicId);
  const totals = sumTotals(questions.flatMap(({ id }) => history.questions.get(id) ?? []));
  const status =
    totals.attemptCount === 0
      ? t('stats.topicUnanswered')
      : t('stats.topicAccuracy', { accuracy: formatAccuracy(totals) });

  return (
    <Row shouldSpread>
      <Row gap="md" style={styles.summary}>
        <IconCircle {...SUBJECT_STYLES[subjectId]} />
        <Column shouldFill>
          <AppText variant="smallBold">{topic}</AppText>
          <AppText variant="caption" color="textSecondary">
            {edition.getSubjectName(subjectId)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('stats.topicGain', { marks: gain.marks.toFixed(1), status })}
          </AppText>
          {gain.isPaperAtRisk && <Badge tone="wrong" label={t('readiness.atRisk')} />}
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
          onPress={() => startSession({ mode: 'topic', subjectId, questions }, sessionLength)}
        />
      </Row>
    </Row>
  );
}

export function TopicGainsCard({ assessment: { history, readiness } }: { assessment: Assessment }) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('stats.topicGains')}
      </AppText>
      {readiness.topicGains.slice(0, LISTED_TOPIC_COUNT).map((gain) => (
        <TopicGainRow key={gain.topic.id} gain={gain} history={history} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md },
  // The buttons wrap below the summary only when it would get less than this width.
  summary: { flexGrow: 1, flexBasis: 150 },
  actions: { marginLeft: 'auto' },
});
