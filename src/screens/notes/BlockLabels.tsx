import { memo } from 'react';
import { View } from 'react-native';
import { getDrawingText } from '../../domain/notes/blockDrawing';
import { getFrameBounds, type InsertedBlock } from '../../domain/notes/noteModels';
import { toCanvasFrame, type PageTransform } from '../../domain/notes/pageViewport';

interface BlockLabelsProps {
  blocks: readonly InsertedBlock[];
  transform: PageTransform;
}

/** Invisible. Gives a screen reader the text of each block, which is drawn as a picture. */
export const BlockLabels = memo(function BlockLabels({ blocks, transform }: BlockLabelsProps) {
  return blocks.map((block) => (
    <View
      key={block.id}
      testID="note-block"
      accessible
      role="img"
      aria-label={getDrawingText(block.drawing)}
      style={{ position: 'absolute', ...toCanvasFrame(getFrameBounds(block), transform) }}
    />
  ));
});
