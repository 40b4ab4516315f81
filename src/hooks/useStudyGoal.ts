import { countDaysToExam } from '../domain/plan/pace';
import { useAppStore } from './useRuntime';
import { useToday } from './useToday';

export function useStudyGoal() {
  const examDate = useAppStore('preference', (state) => state.preferences.examDate);
  const dailyGoal = useAppStore('preference', (state) => state.preferences.dailyGoal);
  return { examDate, dailyGoal, daysToExam: countDaysToExam(examDate, useToday()) };
}
