import { memo, useMemo } from 'react';
import { PaperPattern } from '../../components/notes/PaperPattern';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import type { Size } from '../../domain/geometry';
import type { InsertedBlock, Note } from '../../domain/notes/noteModels';
import type { StrokeBatch } from '../../domain/notes/pageElements';
import {
  calculateTransform,
  getVisibleRegion,
  type Viewport,
} from '../../domain/notes/pageViewport';
import type { NoteCanvasStore } from '../../stores/notes/noteCanvasStore';
import { BlockLayer } from './BlockLayer';
import { InkLayers } from './InkLayers';
import { PageSvg, type PageSvgFrame } from './PageSvg';

interface PageLayersProps extends Pick<Note, 'paper' | 'background'> {
  batches: readonly StrokeBatch[];
  blocks: readonly InsertedBlock[];
  viewport: Viewport;
  size: Size;
  canvas: NoteCanvasStore;
}

/** The highlighter is opaque and lies under all text and ink, which so keep their own colours. */
export const PageLayers = memo(function PageLayers({
  paper,
  background,
  batches,
  blocks,
  viewport,
  size,
  canvas,
}: PageLayersProps) {
  const { transform, frame } = useMemo(() => {
    const pageTransform = calculateTransform(viewport, size);
    const { x, y, scale } = pageTransform;
    const region = getVisibleRegion(pageTransform, size);
    return {
      transform: pageTransform,
      frame: { region, scale, left: Math.max(0, x), top: Math.max(0, y) },
    };
  }, [viewport, size]);
  const palette = PAGE_PALETTES[background];
  const inkProps = { batches, palette, canvas };
  const renderHighlights = (highlightFrame: PageSvgFrame) => (
    <InkLayers {...inkProps} tool="highlighter" frame={highlightFrame} />
  );

  return (
    <>
      {paper !== 'plain' && (
        <PageSvg frame={frame}>
          <PaperPattern paper={paper} background={background} />
        </PageSvg>
      )}
      {renderHighlights(frame)}
      <BlockLayer
        blocks={blocks}
        transform={transform}
        palette={palette}
        renderHighlights={renderHighlights}
      />
      <InkLayers {...inkProps} tool="pen" frame={frame} />
    </>
  );
});
