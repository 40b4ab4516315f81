import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIGHT_COLORS } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { FIGURE_COLORS } from '../../domain/figures/figureMarkup';
import { removeUnmarkedLabels } from '../../domain/figures/figureModels';
import { useIsShort } from '../../hooks/useDeviceLayout';
import { useEdition } from '../../hooks/useLanguage';
import { t } from '../../localization/translate';
import { Icon } from '../ui/Icon';
import { SpringPressable } from '../ui/SpringPressable';
import { Column } from '../ui/Stack';
import { FigureDrawing } from './FigureDrawing';
import { FigureKey } from './FigureKey';
import { FigurePlaceholder } from './FigurePlaceholder';
import { FigureViewer } from './FigureViewer';

const DEFAULT_MAX_SCALE = 0.7;
const SHORT_WINDOW_MAX_SCALE = 0.53;

interface FigureViewProps {
  figureId: string;
  /** Replaces the figure's own alternative text. */
  alt?: string;
  /** Hides the caption, the legend and the pins without a marker, in the viewer too. */
  isAnswerHidden?: boolean;
  /** In dp per unit of the view box. */
  maxScale?: number;
}

function useFigure({ figureId, isAnswerHidden }: FigureViewProps) {
  const fullFigure = useEdition().findFigure(figureId);
  return useMemo(
    () => (fullFigure && isAnswerHidden ? removeUnmarkedLabels(fullFigure) : fullFigure),
    [fullFigure, isAnswerHidden],
  );
}

/** The zoom viewer of a `FigureView` with the same props. */
export function FigureViewOverlay({ onClose, ...props }: FigureViewProps & { onClose(): void }) {
  const figure = useFigure(props);
  if (!figure) return null;
  return (
    <FigureViewer figure={figure} alt={props.alt ?? figure.alt} onClose={onClose}>
      {props.isAnswerHidden ? null : <FigureKey figure={figure} />}
    </FigureViewer>
  );
}

/**
 * A figure with its caption and legend, or the placeholder. A tap opens the zoom viewer. A parent
 * that remounts the figure on rotation passes `onOpen` and renders `FigureViewOverlay` itself.
 */
export function FigureView({ onOpen, ...props }: FigureViewProps & { onOpen?(): void }) {
  const { alt, isAnswerHidden, maxScale = DEFAULT_MAX_SCALE } = props;
  const figure = useFigure(props);
  const scale = useIsShort() ? SHORT_WINDOW_MAX_SCALE : maxScale;
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  // The frame has its final size at once, and the screen does not wait for the drawing.
  const isDrawn = useDeferredValue(true, false);
  if (!figure) return <FigurePlaceholder alt={alt} />;

  const description = alt ?? figure.alt;
  return (
    <Column gap="sm">
      <SpringPressable
        label={t('figure.open', { description })}
        onPress={onOpen ?? (() => setIsViewerOpen(true))}
        style={styles.frame}
      >
        {/* Yoga applies `aspectRatio` before `maxWidth`, so they cannot be on the same view. */}
        <View style={[styles.fullWidth, { maxWidth: figure.width * scale }]}>
          <View style={[styles.fullWidth, { aspectRatio: figure.width / figure.height }]}>
            {isDrawn && <FigureDrawing figure={figure} />}
          </View>
        </View>
        <View style={styles.expandIcon}>
          <Icon name="expand" color={LIGHT_COLORS.accent} size={14} />
        </View>
      </SpringPressable>
      {!isAnswerHidden && <FigureKey figure={figure} />}
      {isViewerOpen && <FigureViewOverlay {...props} onClose={() => setIsViewerOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    padding: SPACING.xs,
    // Keeps the icon clear of an annotation in the corner.
    paddingTop: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: FIGURE_COLORS.background,
  },
  fullWidth: { width: '100%' },
  expandIcon: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
