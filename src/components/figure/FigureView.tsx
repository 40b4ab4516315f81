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

/** A figure with its caption and legend, or the placeholder. A tap opens the zoom viewer. */
export function FigureView({
  figureId,
  alt,
  isAnswerHidden = false,
  maxScale = DEFAULT_MAX_SCALE,
}: FigureViewProps) {
  const fullFigure = useEdition().findFigure(figureId);
  const figure = useMemo(
    () => (fullFigure && isAnswerHidden ? removeUnmarkedLabels(fullFigure) : fullFigure),
    [fullFigure, isAnswerHidden],
  );
  const scale = useIsShort() ? SHORT_WINDOW_MAX_SCALE : maxScale;
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  // The frame has its final size at once, and the screen does not wait for the drawing.
  const isDrawn = useDeferredValue(true, false);
  if (!figure) return <FigurePlaceholder alt={alt} />;

  const description = alt ?? figure.alt;
  const figureKey = isAnswerHidden ? null : <FigureKey figure={figure} />;
  return (
    <Column gap="sm">
      <SpringPressable
        label={t('figure.open', { description })}
        onPress={() => setIsViewerOpen(true)}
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
      {figureKey}
      {isViewerOpen && (
        <FigureViewer figure={figure} alt={description} onClose={() => setIsViewerOpen(false)}>
          {figureKey}
        </FigureViewer>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: FIGURE_COLORS.background,
  },
  fullWidth: { width: '100%' },
  expandIcon: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
