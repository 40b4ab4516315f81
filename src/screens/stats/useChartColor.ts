import { useContext } from 'react';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import type { SubjectId } from '../../domain/contentModels';
import { ColorSchemeContext, useColors } from '../../hooks/useTheme';

/** Returns a function that gives a subject's colour for lines and bars on a surface. */
export function useChartColor(): (subjectId: SubjectId | 'all') => string {
  const colors = useColors();
  const isDark = useContext(ColorSchemeContext) === 'dark';
  return (subjectId) => {
    if (subjectId === 'all') return colors.accent;
    const { color, tint } = SUBJECT_STYLES[subjectId];
    return isDark && tint ? tint : color;
  };
}
