import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { MAX_STROKE_COUNT, WARNING_STROKE_COUNT } from '../../domain/notes/noteModels';
import type { PageElements } from '../../domain/notes/pageElements';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatInteger, t } from '../../localization/translate';
import type { NoteTool } from '../../stores/notes/noteToolStore';

interface CanvasMessageProps {
  elements: PageElements;
  tool: NoteTool;
  pageTurn: -1 | 0 | 1;
  hasSelection: boolean;
}

function getMessage({ elements, tool, pageTurn, hasSelection }: CanvasMessageProps): string | null {
  const { strokeCount, tapes } = elements;
  if (pageTurn !== 0) return t(pageTurn > 0 ? 'notes.pages.nextHint' : 'notes.pages.previousHint');
  if (tool === 'lasso') return hasSelection ? null : t('notes.lassoHint');
  if (tool === 'tape') return t(tapes.length > 0 ? 'notes.liftTapeHint' : 'notes.tapeHint');
  if (strokeCount < WARNING_STROKE_COUNT) return null;
  const values = { count: strokeCount, limit: formatInteger(MAX_STROKE_COUNT) };
  return t(strokeCount < MAX_STROKE_COUNT ? 'notes.nearLimit' : 'notes.atLimit', values);
}

/** Lies over the canvas, because taking space would move the page under the pen. */
export function CanvasMessage(props: CanvasMessageProps) {
  const styles = useStyles();
  const message = getMessage(props);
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
