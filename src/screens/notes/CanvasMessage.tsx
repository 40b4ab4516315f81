import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { MAX_STROKE_COUNT, WARNING_STROKE_COUNT } from '../../domain/notes/noteModels';
import type { PageElements } from '../../domain/notes/pageElements';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatInteger, t } from '../../localization/translate';
import type { NoteTool } from '../../stores/notes/noteToolStore';

function getMessage({ strokeCount, blocks }: PageElements, tool: NoteTool): string | null {
  if (tool === 'move') return t(blocks.length > 0 ? 'notes.moveHint' : 'notes.noBlocksHint');
  if (strokeCount < WARNING_STROKE_COUNT) return null;
  const values = { count: strokeCount, limit: formatInteger(MAX_STROKE_COUNT) };
  return t(strokeCount < MAX_STROKE_COUNT ? 'notes.nearLimit' : 'notes.atLimit', values);
}

/** Lies over the canvas, because taking space would move the page under the pen. */
export function CanvasMessage({ elements, tool }: { elements: PageElements; tool: NoteTool }) {
  const styles = useStyles();
  const message = getMessage(elements, tool);
  useAnnouncement(message ?? undefined);
  if (message === null) return null;
  return (
    <View style={styles.footer}>
      <View style={styles.message}>
        <AppText role="status" variant="smallBold" color="onNoticeContainer">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    position: 'absolute',
    right: GUTTER,
    bottom: SPACING.xl,
    left: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  message: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.noticeContainer,
  },
}));
