import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { FIGURE_COLORS } from '../../domain/figures/figureMarkup';
import type { Figure } from '../../domain/figures/figureModels';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { RecallContext, useIsRecalling } from '../recall/RecallContext';
import { AppScrollView } from '../ui/AppScrollView';
import { useDialogRegistration } from '../ui/DialogBackground';
import { ZoomableFigure } from './ZoomableFigure';

interface FigureViewerProps {
  figure: Figure;
  alt: string;
  onClose(): void;
  /** Shown below the figure, or beside it in landscape. */
  children: ReactNode;
}

function ViewerFrame({ children, ...figureProps }: FigureViewerProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const frame = {
    width,
    height,
    paddingTop: insets.top + SPACING.sm,
    paddingRight: insets.right + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.sm,
    paddingLeft: insets.left + SPACING.sm,
  };
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('figure.viewer')}
      style={[styles.frame, frame, isLandscape && styles.landscapeFrame]}
    >
      <View style={styles.canvas}>
        <ZoomableFigure {...figureProps} />
      </View>
      {children !== null && (
        <AppScrollView
          tabIndex={0}
          style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}
          contentContainerStyle={styles.panelContent}
        >
          {children}
        </AppScrollView>
      )}
    </View>
  );
}

/** A modal instead of a route, because a route would pause the timer of the session beneath it. */
export function FigureViewer(props: FigureViewerProps) {
  const styles = useStyles();
  const isRecalling = useIsRecalling();
  useDialogRegistration();
  return (
    <Portal>
      <RecallContext value={isRecalling}>
        <Modal
          visible
          onDismiss={props.onClose}
          dismissable={false}
          dismissableBackButton
          overlayAccessibilityLabel={t('common.closeDialog')}
          style={styles.modal}
        >
          <ViewerFrame {...props} />
        </Modal>
      </RecallContext>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { marginTop: 0, marginBottom: 0 },
  frame: { gap: SPACING.sm, backgroundColor: colors.background },
  landscapeFrame: { flexDirection: 'row' },
  canvas: {
    flex: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: FIGURE_COLORS.background,
  },
  panel: { flexGrow: 0, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  bottomPanel: { maxHeight: '35%' },
  sidePanel: { width: 260 },
  panelContent: { padding: GUTTER, gap: SPACING.sm },
}));
