import { useWindowDimensions } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/ui/IconButton';
import { useIsWide } from '../../hooks/useDeviceLayout';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudyGoal } from '../../hooks/useStudyGoal';
import { formatDate } from '../../localization/format';
import { t } from '../../localization/translate';
import { summarizePace } from '../plan/describePace';
import { usePace } from '../plan/usePace';
import { StreakPill } from './StreakPill';

// In a narrower window the full countdown wraps beside the streak and the gear.
const FULL_COUNTDOWN_MIN_WIDTH = 380;

export function PracticeHomeHeader({ streakDayCount }: { streakDayCount: number | undefined }) {
  const navigation = useStackNavigation();
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const countdownKey = width < FULL_COUNTDOWN_MIN_WIDTH ? 'goal.countdown' : 'plan.countdown';
  const { examDate, daysToExam } = useStudyGoal();
  const pace = usePace();
  const isDated = examDate !== null && daysToExam !== null;
  const date = isDated && formatDate(examDate, 'monthAndDay');
  const status = pace && summarizePace(pace);
  return (
    <ScreenHeader
      isRoot
      title={isDated ? t(countdownKey, { count: daysToExam }) : t('tabs.PracticeTab')}
      subtitle={[date, status].filter(Boolean).join(' · ')}
    >
      {streakDayCount !== undefined && <StreakPill dayCount={streakDayCount} />}
      {!isWide && (
        <IconButton
          icon="gear"
          label={t('tabs.SettingsTab')}
          onPress={() => navigation.navigate('SettingsTab')}
        />
      )}
    </ScreenHeader>
  );
}
