import { useState } from 'react';
import { LinkCard } from '../../components/ui/LinkCard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudyGoal } from '../../hooks/useStudyGoal';
import { t } from '../../localization/translate';
import { describePace } from './describePace';
import { ExamDateDialog } from './ExamDateDialog';
import { usePace } from './usePace';

/** Asks for a missing or past exam date, or says that the daily goal does not cover the cards. */
export function PaceNotice() {
  const navigation = useStackNavigation();
  const { examDate, daysToExam } = useStudyGoal();
  const pace = usePace();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (pace?.status === 'behind') {
    return (
      <LinkCard
        icon="gauge-high"
        title={t('plan.changeGoal')}
        detail={describePace(pace)}
        onPress={() => navigation.navigate('SettingsTab')}
      />
    );
  }
  if (daysToExam !== null) return null;
  const prompt = examDate === null ? 'missingDate' : 'pastDate';
  return (
    <>
      <LinkCard
        icon="calendar-day"
        title={t(`plan.${prompt}.title`)}
        detail={t(`plan.${prompt}.detail`)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <ExamDateDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
