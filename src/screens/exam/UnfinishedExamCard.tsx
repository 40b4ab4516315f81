import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { StatTiles } from '../../components/ui/StatTiles';
import { countDrafts } from '../../domain/exam/examDrafts';
import { useActions } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatDuration } from '../../localization/format';
import { t } from '../../localization/translate';
import { useOpenExam } from './useOpenExam';

export function UnfinishedExamCard({ sessionId }: { sessionId: string }) {
  const navigation = useStackNavigation();
  const { discardExam } = useActions('exam');
  const { examProps } = useOpenExam(sessionId);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  if (!examProps) return null;

  const { openSession, exam } = examProps;
  const { answeredCount, flaggedCount } = countDrafts(openSession.questions, exam.drafts);
  const stats = [
    { label: t('exam.answered'), value: `${answeredCount}/${openSession.questions.length}` },
    { label: t('exam.flagged'), value: String(flaggedCount) },
    {
      label: t('exam.remaining'),
      value: formatDuration(Math.max(0, exam.timeLimitMs - openSession.session.activeMs)),
    },
  ];
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('exam.pausedTitle', { name: t(`exam.scopes.${exam.scope}`) })}
      </AppText>
      <StatTiles variant="tinted" stats={stats} />
      <Button
        icon="play"
        label={t('exam.resume')}
        isDisabled={openSession.questions.length === 0}
        onPress={() => navigation.push('Exam', { sessionId })}
      />
      <Button
        variant="danger"
        isCompact
        label={t('exam.discard')}
        onPress={() => setIsDiscardOpen(true)}
      />
      {isDiscardOpen && (
        <ConfirmDialog
          title={t('exam.discardTitle')}
          message={t('exam.discardMessage')}
          confirmLabel={t('exam.confirmDiscard')}
          onConfirm={() => discardExam(sessionId)}
          onClose={() => setIsDiscardOpen(false)}
        />
      )}
    </Card>
  );
}
