import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { PressableCard } from '../../components/ui/Card';
import { Grid } from '../../components/ui/Grid';
import { Icon } from '../../components/ui/Icon';
import { LinkCard } from '../../components/ui/LinkCard';
import { SPACING } from '../../constants/layout';
import { sumScores } from '../../domain/exam/examScoring';
import { useIsTablet } from '../../hooks/useDeviceLayout';
import { useAppStore } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useColors } from '../../hooks/useTheme';
import { formatScorePercent } from '../../localization/format';
import { t } from '../../localization/translate';
import type { Progress } from '../../stores/practice/progressQuery';
import { useRemainingReviewCount } from './useRemainingReviewCount';

function describeExamStatus({ hasUnfinishedExam, lastExamResult }: Progress): string {
  if (hasUnfinishedExam) return t('exam.inProgress');
  if (!lastExamResult) return t('exam.notTaken');
  return t('exam.lastScore', {
    score: formatScorePercent(sumScores(lastExamResult.subjectScores)),
  });
}

interface StudyShortcutsProps {
  progress: Progress;
  onRandomAll(): void;
}

interface Shortcut {
  icon: string;
  title: string;
  status?: string;
  onPress(): void;
}

export function StudyShortcuts({ progress, onRandomAll }: StudyShortcutsProps) {
  const colors = useColors();
  const navigation = useStackNavigation();
  const isTablet = useIsTablet();
  const bookmarkCount = useAppStore('bookmark', (state) => state.questionIds.length);
  const dueCount = useRemainingReviewCount(progress);
  const shortcuts: Shortcut[] = [
    { icon: 'shuffle', title: t('practice.randomAll'), onPress: onRandomAll },
    {
      icon: 'sliders',
      title: t('practice.modes.custom'),
      onPress: () => navigation.push('SessionBuilder'),
    },
    {
      icon: 'stopwatch',
      title: t('practice.modes.exam'),
      status: describeExamStatus(progress),
      onPress: () => navigation.push('ExamHome'),
    },
    {
      icon: 'bookmark',
      title: t('practice.modes.bookmarks'),
      status: t('bookmarks.savedCount', { count: bookmarkCount }),
      onPress: () => navigation.push('Bookmarks'),
    },
  ];

  return (
    <>
      <Grid
        minCellWidth={80}
        columnCounts={isTablet ? [2] : [2, shortcuts.length]}
        gap="sm"
        shouldGrow
      >
        {shortcuts.map(({ icon, title, status, onPress }) => (
          <PressableCard
            key={icon}
            label={status ? `${title}, ${status}` : title}
            onPress={onPress}
            style={[styles.tile, isTablet && styles.tallTile]}
          >
            <Icon name={icon} color={colors.accent} size={isTablet ? 26 : 18} />
            <AppText
              variant={isTablet ? 'bodyBold' : 'captionBold'}
              isCentered
              style={styles.title}
            >
              {title}
            </AppText>
            {status && (
              <AppText variant="caption" color="textSecondary" isCentered>
                {status}
              </AppText>
            )}
          </PressableCard>
        ))}
      </Grid>
      <LinkCard
        icon="clock-rotate-left"
        title={t('practice.modes.review')}
        detail={t('review.dueCount', { count: dueCount })}
        onPress={() => navigation.push('Review')}
      />
    </>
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
  tallTile: { justifyContent: 'center' },
  title: { marginTop: SPACING.xs },
});
