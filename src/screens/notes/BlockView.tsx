import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { PagePalette } from '../../domain/notes/noteStyles';
import { FONT_FAMILIES } from '../../constants/typography';
import {
  BLOCK_METRICS,
  fitFontSize,
  getFontScale,
  type Paragraph,
} from '../../domain/notes/blockText';
import type { BlockReference, InsertedBlock } from '../../domain/notes/noteModels';
import { useContent } from '../../hooks/useRuntime';
import { listBlockParagraphs } from '../../stores/notes/blockParagraphs';
import type { PageSvgFrame } from './PageSvg';

const FONTS: Record<Paragraph['style'], string> = {
  title: FONT_FAMILIES.jua.medium,
  bold: FONT_FAMILIES.jakarta.bold,
  body: FONT_FAMILIES.jakarta.medium,
};

// Handwriting refers to the position of each word, so neither the system's font size nor Android's
// line balancing may move one.
const FIXED_TEXT_PROPS = { allowFontScaling: false, textBreakStrategy: 'simple' } as const;

type BlockTextProps = BlockReference & { width: number; height: number; color: string };

const BlockText = memo(function BlockText({ kind, refId, width, height, color }: BlockTextProps) {
  const content = useContent();
  const paragraphs = useMemo(
    () => listBlockParagraphs(content, { kind, refId }),
    [content, kind, refId],
  );
  const baseSize = fitFontSize(paragraphs, { width, height });
  const { padding, gap, lineHeight, indent } = BLOCK_METRICS;
  return (
    <View testID="block-text" style={{ padding: padding * baseSize, gap: gap * baseSize }}>
      {paragraphs.map((paragraph, index) => {
        const fontSize = baseSize * getFontScale(paragraph);
        const fontFamily = FONTS[paragraph.style];
        const textStyle = { color, fontFamily, fontSize, lineHeight: lineHeight * fontSize };
        return (
          <View key={index} style={styles.paragraph}>
            {paragraph.marker && (
              <Text {...FIXED_TEXT_PROPS} style={[textStyle, { width: indent * baseSize }]}>
                {paragraph.marker}
              </Text>
            )}
            <Text {...FIXED_TEXT_PROPS} style={[textStyle, styles.text]}>
              {paragraph.text}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

interface BlockViewProps {
  block: InsertedBlock;
  palette: PagePalette;
  /** Renders the highlighter strokes, which lie between the block's background and its text. */
  renderHighlights(frame: PageSvgFrame): ReactNode;
}

/** Laid out in page units; the parent scales it. */
export function BlockView({ block, palette, renderHighlights }: BlockViewProps) {
  const { kind, refId, x, y, w: width, h: height } = block;
  const frame = useMemo(
    () => ({ region: { x, y, width, height }, left: 0, top: 0, scale: 1 }),
    [x, y, width, height],
  );
  return (
    <View
      testID="note-block"
      style={[styles.block, { left: x, top: y, width, height, backgroundColor: palette.block }]}
    >
      <View style={[styles.border, { borderColor: palette.blockBorder }]} />
      {renderHighlights(frame)}
      <BlockText
        kind={kind}
        refId={refId}
        width={width}
        height={height}
        color={palette.ink.black}
      />
    </View>
  );
}

const BLOCK_RADIUS = 14;

const styles = StyleSheet.create({
  block: { position: 'absolute', borderRadius: BLOCK_RADIUS, overflow: 'hidden' },
  border: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: BLOCK_RADIUS },
  paragraph: { flexDirection: 'row' },
  text: { flex: 1 },
});
