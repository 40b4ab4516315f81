import { memo, useMemo } from 'react';
import { SvgXml } from 'react-native-svg';
import { FONT_FAMILIES } from '../../constants/typography';
import { formatFigureSvg } from '../../domain/figures/figureMarkup';
import type { Figure } from '../../domain/figures/figureModels';

interface FigureDrawingProps {
  figure: Figure;
  /** The part to draw; the whole figure by default. */
  viewBox?: string;
}

/** Fills its parent, which carries the alternative text. */
export const FigureDrawing = memo(function FigureDrawing({
  figure,
  viewBox = `0 0 ${figure.width} ${figure.height}`,
}: FigureDrawingProps) {
  const markup = useMemo(() => formatFigureSvg(figure, FONT_FAMILIES.pretendard.medium), [figure]);
  return (
    <SvgXml
      xml={markup}
      override={{
        viewBox,
        width: '100%',
        height: '100%',
        'aria-hidden': true,
        testID: 'figure-drawing',
      }}
    />
  );
});
