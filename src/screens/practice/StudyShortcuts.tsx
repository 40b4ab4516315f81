import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { PressableCard } from '../../components/ui/Card';
import { Grid } from '../../components/ui/Grid';
import { Icon } from '../../components/ui/Icon';
import { SPACING } from '../../constants/layout';
import { sumScores } from '../../domain/exam/examScoring';
import { useAppStore } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useColors } from '../../hooks/useTheme';
import { formatScorePercent } from '../../localization/format';
import { t } from '../../localization/translate';
import type { Progress } from '../../stores/practice/progressQuery';

function describeExamStatus({ hasUnfinishedExam, lastExamResult }: Progress): string {
  if (hasUnfinishedExam) return t('exam.inProgress');
  if (!lastExamResult) return t('exam.notTaken');
  return t('exam.lastScore', {
    score: formatScorePercent(sumScores(lastExamResult.subjectScores)),
  });
}

export function StudyShortcuts({ progress }: { progress: Progress }) {
  const colors = useColors();
  const navigation = useStackNavigation();
  const bookmarkCount = useAppStore('bookmark', (state) => state.questionIds.length);
  const dueCount = progress.reviewQueue.dueQuestionIds.length;
  const shortcuts = [
    {
      routeName: 'Review',
      icon: 'clock-rotate-left',
      title: t('practice.modes.review'),
      status: t('review.dueCount', { count: dueCount }),
    },
    {
      routeName: 'ExamHome',
      icon: 'stopwatch',
      title: t('practice.modes.exam'),
      status: describeExamStatus(progress),
    },
    {
      routeName: 'Bookmarks',
      icon: 'bookmark',
      title: t('practice.modes.bookmarks'),
      status: t('bookmarks.savedCount', { count: bookmarkCount }),
    },
  ] as const;

  return (
    <Grid minCellWidth={88} columnCounts={[3]} gap="sm">
      {shortcuts.map(({ routeName, icon, title, status }) => (
        <PressableCard
          key={routeName}
          label={`${title}, ${status}`}
          onPress={() => navigation.push(routeName)}
          style={styles.tile}
        >
          <Icon name={icon} color={colors.accent} size={18} />
          <AppText variant="smallBold" isCentered style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {status}
          </AppText>
        </PressableCard>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { marginTop: SPACING.xs },
});
