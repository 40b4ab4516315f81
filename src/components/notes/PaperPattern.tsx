import { memo } from 'react';
import { Path } from 'react-native-svg';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import type { Note } from '../../domain/notes/noteModels';
import { PAPER_PATTERNS } from '../../domain/notes/paperPattern';

interface PaperPatternProps extends Pick<Note, 'paper' | 'background'> {
  /** Multiplies the line width, which keeps a miniature's pattern visible. */
  emphasis?: number;
}

/** Belongs in an `<Svg>` whose view box is in page units. */
export const PaperPattern = memo(function PaperPattern({
  paper,
  background,
  emphasis = 1,
}: PaperPatternProps) {
  const pattern = PAPER_PATTERNS[paper];
  if (!pattern) return null;
  return (
    <Path
      testID={`${paper}-paper`}
      d={pattern.path}
      fill="none"
      stroke={PAGE_PALETTES[background].pattern}
      strokeWidth={pattern.lineWidth * emphasis}
      strokeLinecap="round"
    />
  );
});
