import type { Figure } from '../../domain/figures/figureModels';
import { useIsRecalling } from '../recall/RecallContext';
import { AppText } from '../ui/AppText';
import { FigureLegend } from './FigureLegend';

/** The caption and the legend. Recall mode omits the caption, which often names a labelled part. */
export function FigureKey({ figure }: { figure: Figure }) {
  const isRecalling = useIsRecalling();
  return (
    <>
      {!isRecalling && (
        <AppText variant="captionBold" color="textSecondary" isCentered>
          {figure.caption}
        </AppText>
      )}
      {figure.labels.length > 0 && <FigureLegend labels={figure.labels} />}
    </>
  );
}
