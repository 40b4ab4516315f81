import groupBy from 'lodash/groupBy';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { getDisplayColor, type PagePalette } from '../../domain/notes/noteStyles';
import type { StrokeTool } from '../../domain/notes/noteModels';
import type { StrokeBatch } from '../../domain/notes/pageElements';
import { buildCenterlinePath, buildOutlinePath } from '../../domain/notes/strokeGeometry';
import type { StrokeSegment } from '../../stores/notes/noteCanvasDrags';

function CenterlinePath({ path, color, width }: { path: string; color: string; width: number }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

// Keeps a change of background from recomputing the outlines of a whole page.
const pathsByStroke = new WeakMap<StrokeSegment, string>();

function getStrokePath(stroke: StrokeSegment): string {
  const buildPath = stroke.tool === 'pen' ? buildOutlinePath : buildCenterlinePath;
  const path = pathsByStroke.get(stroke) ?? buildPath(stroke);
  pathsByStroke.set(stroke, path);
  return path;
}

export const StrokePath = memo(function StrokePath({
  stroke,
  palette,
}: {
  stroke: StrokeSegment;
  palette: PagePalette;
}) {
  const color = getDisplayColor(stroke, palette);
  const path = getStrokePath(stroke);
  if (stroke.tool === 'pen') return <Path d={path} fill={color} />;
  return <CenterlinePath path={path} color={color} width={stroke.width} />;
});

interface BatchPathsProps {
  batch: StrokeBatch;
  tool: StrokeTool;
  palette: PagePalette;
}

export const BatchPaths = memo(function BatchPaths({ batch, tool, palette }: BatchPathsProps) {
  return batch.strokes
    .filter((stroke) => stroke.tool === tool)
    .map((stroke) => <StrokePath key={stroke.id} stroke={stroke} palette={palette} />);
});

/** Draws one path per colour and width, without pressure, which a thumbnail is too small to show. */
export const MergedBatchPaths = memo(function MergedBatchPaths({
  batch,
  tool,
  palette,
}: BatchPathsProps) {
  const strokesByStyle = groupBy(
    batch.strokes.filter((stroke) => stroke.tool === tool),
    ({ color, width }) => `${width} ${color}`,
  );
  return Object.entries(strokesByStyle).map(
    ([style, strokes]) =>
      strokes[0] && (
        <CenterlinePath
          key={style}
          path={strokes.map(buildCenterlinePath).join('')}
          color={getDisplayColor(strokes[0], palette)}
          width={strokes[0].width}
        />
      ),
  );
});
