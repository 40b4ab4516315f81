import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button as PaperButton, Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { FONT_FAMILIES, getLibraryTextStyle } from '../../constants/typography';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { AppScrollView } from './AppScrollView';
import { AppText } from './AppText';
import { useDialogRegistration } from './DialogBackground';
import { useGuardPress } from './DoubleTapGuard';

const MAX_WIDTH = 460;

interface DialogProps {
  title: string;
  /** Whether the user typed `title`. */
  isUserTitle?: boolean;
  onClose(): void;
  /** The label of the button that calls `onClose`. */
  closeLabel?: string;
  /** False disables closing by the backdrop and by Android back, which would discard typed text. */
  isDismissable?: boolean;
  /** False lets `children` scroll by themselves, as a virtualized list must. */
  isScrollable?: boolean;
  children: ReactNode;
}

type DialogFrameProps = Pick<DialogProps, 'title' | 'onClose' | 'isDismissable' | 'children'>;

/** Fills the space above the keyboard, and centres the dialog in it. */
function DialogFrame({ title, onClose, isDismissable, children }: DialogFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState({ width: windowSize.width, height: windowSize.height });
  // On iOS, Paper applies these to different nested views, where percentages resolve wrongly.
  const size = {
    width: Math.min(MAX_WIDTH, viewport.width - 2 * SPACING.md),
    maxHeight: viewport.height - insets.top - insets.bottom - 2 * SPACING.md,
  };
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      {/* Paper's Dialog wraps this Modal, and fixes the backdrop's label in English. */}
      <Modal
        visible
        onDismiss={onClose}
        dismissable={isDismissable}
        dismissableBackButton={isDismissable}
        overlayAccessibilityLabel={t('common.closeDialog')}
        contentContainerStyle={[styles.dialog, size]}
      >
        {children}
      </Modal>
    </View>
  );
}

/**
 * Mount it to show it. `children` render in a Portal, where the navigation context is unavailable.
 * A text input must keep its state in a component among `children`: state from outside the Portal
 * arrives one render late and splits Hangul syllables.
 */
export function Dialog({
  title,
  isUserTitle,
  onClose,
  closeLabel = t('common.cancel'),
  isDismissable = true,
  isScrollable = true,
  children,
}: DialogProps) {
  const styles = useStyles();
  const colors = useColors();
  const guardPress = useGuardPress();
  const closeDialog = () => guardPress(onClose);
  useDialogRegistration();
  const body = (
    <>
      <AppText role="heading" variant="title" isUserText={isUserTitle} style={styles.title}>
        {title}
      </AppText>
      {children}
      <PaperButton
        onPress={closeDialog}
        textColor={colors.accent}
        style={styles.closeButton}
        contentStyle={styles.closeButtonContent}
        labelStyle={{ ...getLibraryTextStyle('heading'), fontFamily: FONT_FAMILIES.jua.medium }}
      >
        {closeLabel}
      </PaperButton>
    </>
  );
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <DialogFrame title={title} onClose={closeDialog} isDismissable={isDismissable}>
          {isScrollable ? (
            <AppScrollView
              style={styles.frame}
              contentContainerStyle={styles.body}
              keyboardShouldPersistTaps="handled"
            >
              {body}
            </AppScrollView>
          ) : (
            <View style={[styles.frame, styles.body]}>{body}</View>
          )}
        </DialogFrame>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    justifyContent: 'flex-start',
    borderRadius: RADIUS.questionCard,
    backgroundColor: colors.surface,
  },
  frame: { flexShrink: 1 },
  body: { padding: SPACING.xl, paddingBottom: SPACING.md, gap: SPACING.md },
  title: { flexShrink: 0 },
  closeButton: { borderRadius: RADIUS.control },
  closeButtonContent: { minHeight: TOUCH_TARGET },
}));
