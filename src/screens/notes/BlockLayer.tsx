import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagePalette } from '../../domain/notes/noteStyles';
import { PAGE_HEIGHT, PAGE_WIDTH, type InsertedBlock } from '../../domain/notes/noteModels';
import type { PageTransform } from '../../domain/notes/pageViewport';
import { BlockView } from './BlockView';
import type { PageSvgFrame } from './PageSvg';

interface BlockLayerProps {
  blocks: readonly InsertedBlock[];
  transform: PageTransform;
  palette: PagePalette;
  renderHighlights(frame: PageSvgFrame): ReactNode;
}

/** Scales the laid-out blocks as a whole, so their lines break alike at every zoom. */
export function BlockLayer({ blocks, transform: { x, y, scale }, ...blockProps }: BlockLayerProps) {
  return (
    <View style={[styles.layer, { left: x, top: y, transform: [{ scale }] }]}>
      {blocks.map((block) => (
        <BlockView key={block.id} block={block} {...blockProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: PAGE_WIDTH,
    height: PAGE_HEIGHT,
    overflow: 'hidden',
    transformOrigin: 'top left',
  },
});
