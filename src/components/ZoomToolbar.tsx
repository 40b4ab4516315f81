import { StyleSheet } from 'react-native';
import { GUTTER, SPACING, TOUCH_TARGET } from '../constants/layout';
import { t } from '../localization/translate';
import { IconButton } from './ui/IconButton';
import { Row } from './ui/Stack';

const ZOOM_BUTTON_FACTOR = 1.5;

/** The height that the toolbar covers at the top of its parent. */
export const ZOOM_TOOLBAR_HEIGHT = TOUCH_TARGET + SPACING.md;

interface ZoomToolbarProps {
  closeLabel: string;
  isFitted: boolean;
  onZoom(factor: number): void;
  onClose(): void;
}

/** Floats at the top of its parent, above the zoomed content. */
export function ZoomToolbar({ closeLabel, isFitted, onZoom, onClose }: ZoomToolbarProps) {
  return (
    <Row style={styles.toolbar}>
      <IconButton
        icon="xmark"
        variant="primary"
        label={closeLabel}
        onPress={onClose}
        style={styles.closeButton}
      />
      <IconButton
        icon="magnifying-glass-minus"
        variant="primary"
        label={t('common.zoomOut')}
        disabled={isFitted}
        isRepeatable
        onPress={() => onZoom(1 / ZOOM_BUTTON_FACTOR)}
      />
      <IconButton
        icon="magnifying-glass-plus"
        variant="primary"
        label={t('common.zoomIn')}
        isRepeatable
        onPress={() => onZoom(ZOOM_BUTTON_FACTOR)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    top: SPACING.md,
    left: GUTTER,
    right: GUTTER,
    pointerEvents: 'box-none',
  },
  closeButton: { marginRight: 'auto' },
});
