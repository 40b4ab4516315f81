import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Column, Row } from '../../components/ui/Stack';
import { useActions } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import type { ResumableSession } from '../../domain/practice/resume';
import { useSessionName } from './useSessionName';

export function ResumeCard({ resumable }: { resumable: ResumableSession }) {
  const { session, answeredCount, questionCount } = resumable;
  const colors = useColors();
  const navigation = useStackNavigation();
  const { dismissSession } = useActions('session');
  const isFinished = session.finishedAt !== null;
  const name = useSessionName(session);

  function resumeSession() {
    navigation.push(isFinished ? 'SessionResult' : 'Question', { sessionId: session.id });
  }

  return (
    <Card>
      <Row>
        <Column shouldFill>
          <AppText role="heading" variant="heading">
            {t(isFinished ? 'practice.resultTitle' : 'practice.resumeTitle')}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t('practice.resumeSummary', { name, answeredCount, questionCount })}
          </AppText>
        </Column>
        <IconButton
          icon="xmark"
          variant="muted"
          label={t('practice.dismissResume')}
          onPress={() => dismissSession(session.id)}
        />
      </Row>
      <Row gap="lg">
        <Column shouldFill>
          <ProgressBar fraction={answeredCount / questionCount} color={colors.progress} />
        </Column>
        <Button
          isCompact
          icon="play"
          label={t(isFinished ? 'question.seeResults' : 'practice.resume')}
          onPress={resumeSession}
        />
      </Row>
    </Card>
  );
}
