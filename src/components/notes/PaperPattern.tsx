import { memo } from 'react';
import { G } from 'react-native-svg';
import type { PaperSettings } from '../../domain/notes/noteModels';
import { describePattern } from '../../domain/notes/pageDescription';
import { SvgNodes } from './SvgNodes';

interface PaperPatternProps extends PaperSettings {
  /** Multiplies the line width. */
  emphasis?: number;
}

/** Belongs in an `<Svg>` whose view box is in page units. */
export const PaperPattern = memo(function PaperPattern({
  emphasis,
  ...settings
}: PaperPatternProps) {
  return (
    <G testID={`${settings.paper}-paper`}>
      <SvgNodes nodes={describePattern(settings, emphasis)} />
    </G>
  );
});
