import { memo } from 'react';
import { SubjectGrid, type SubjectTileContent } from '../../components/SubjectGrid';
import { AppScrollView } from '../../components/ui/AppScrollView';
import { AppText } from '../../components/ui/AppText';
import { screenStyles } from '../../components/ui/Screen';
import { calculateAccuracy, NO_ATTEMPTS } from '../../domain/stats/accuracy';
import type { Subject } from '../../domain/contentModels';
import { useEdition } from '../../hooks/useLanguage';
import { useContent } from '../../hooks/useRuntime';
import { formatAccuracy } from '../../localization/format';
import { t } from '../../localization/translate';
import type { Progress } from '../../stores/practice/progressQuery';
import type { SessionRequest } from '../../stores/practice/sessionStore';
import { RandomAllCard } from './RandomAllCard';
import { ResumeCard } from './ResumeCard';
import { StudyShortcuts } from './StudyShortcuts';

interface PracticeMenuProps {
  progress: Progress;
  onRequestSession(request: SessionRequest): void;
}

// Memoized, because its screen renders again whenever it is covered or opens a dialog.
export const PracticeMenu = memo(function PracticeMenu({
  progress,
  onRequestSession,
}: PracticeMenuProps) {
  const edition = useEdition();
  const content = useContent();

  function describeSubject({ id }: Subject): SubjectTileContent {
    const name = edition.getSubjectName(id);
    const totals = progress.subjectTotals[id] ?? NO_ATTEMPTS;
    const questions = t('common.questionCount', { count: content.listSubjectQuestions(id).length });
    const accuracy = formatAccuracy(totals);
    return {
      label: t('practice.subjectLabel', { name, questions, accuracy }),
      caption: questions,
      score: { text: accuracy, fraction: (calculateAccuracy(totals) ?? 0) / 100 },
    };
  }

  function selectSubject({ id }: Subject) {
    onRequestSession({
      mode: 'subject',
      subjectId: id,
      questions: content.listSubjectQuestions(id),
    });
  }

  return (
    <AppScrollView contentContainerStyle={screenStyles.content}>
      {progress.resumable && <ResumeCard resumable={progress.resumable} />}
      <RandomAllCard
        onPress={() => onRequestSession({ mode: 'random', questions: content.questions })}
      />
      <StudyShortcuts progress={progress} />
      <AppText role="heading" variant="title">
        {t('practice.subjects')}
      </AppText>
      <SubjectGrid describeSubject={describeSubject} onSelect={selectSubject} />
    </AppScrollView>
  );
});
