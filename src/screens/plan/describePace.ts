import type { Pace } from '../../domain/plan/pace';
import { t } from '../../localization/translate';

export function describePace(pace: Pace): string {
  switch (pace.status) {
    case 'finalWeek':
    case 'allRead':
      return t(`plan.pace.${pace.status}`);
    case 'undated':
    case 'onTrack':
      return t(`plan.pace.${pace.status}`, { count: pace.dayCount });
    case 'behind': {
      const { percent, neededGoal } = pace;
      return neededGoal === null
        ? t('plan.pace.behind', { percent })
        : t('plan.pace.behindWithGoal', { percent, neededGoal });
    }
  }
}

/** Returns a few words for the header of Practice home. */
export function summarizePace(pace: Pace): string {
  return pace.status === 'undated'
    ? t('plan.paceStatus.undated', { count: pace.dayCount })
    : t(`plan.paceStatus.${pace.status}`);
}
