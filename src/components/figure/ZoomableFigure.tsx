import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  calculateFitScale,
  FITTED_TRANSFORM,
  type ZoomTransform,
} from '../../domain/concepts/zoom';
import type { Figure } from '../../domain/figures/figureModels';
import { calculateViewBox } from '../../domain/figures/figureViewBox';
import type { Size } from '../../domain/geometry';
import { useZoomGestures } from '../../hooks/useZoomGestures';
import { t } from '../../localization/translate';
import { ZOOM_TOOLBAR_HEIGHT, ZoomToolbar } from '../ZoomToolbar';
import { FigureDrawing } from './FigureDrawing';

const REDRAW_DELAY_MS = 80;
// Not zero, which would make the scale that fits the figure NaN.
const UNMEASURED_LAYOUT: LayoutRectangle = { x: 0, y: 0, width: 1, height: 1 };

interface SharpLayerProps {
  figure: Figure;
  viewport: Size;
  transform: DerivedValue<ZoomTransform>;
}

/**
 * A device scales an `<Svg>` as a bitmap, which blurs it, and cannot allocate an enlarged one. This
 * layer draws the visible part at the viewport's size whenever `transform` has stopped changing.
 */
function SharpLayer({ figure, viewport, transform }: SharpLayerProps) {
  const [drawnTransform, setDrawnTransform] = useState(FITTED_TRANSFORM);
  const debouncedRedraw = useMemo(() => debounce(setDrawnTransform, REDRAW_DELAY_MS), []);
  useEffect(() => debouncedRedraw.cancel, [debouncedRedraw]);
  useAnimatedReaction(
    () => transform.get(),
    (current) => scheduleOnRN(debouncedRedraw, current),
  );
  const visibilityStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = transform.get();
    const isCurrent =
      zoom === drawnTransform.zoom && x === drawnTransform.x && y === drawnTransform.y;
    return { opacity: isCurrent ? 1 : 0 };
  });
  if (drawnTransform.zoom === 1) return null;
  return (
    <Animated.View testID="figure-sharp-layer" style={[StyleSheet.absoluteFill, visibilityStyle]}>
      <FigureDrawing figure={figure} viewBox={calculateViewBox(figure, viewport, drawnTransform)} />
    </Animated.View>
  );
}

interface ZoomableFigureProps {
  figure: Figure;
  alt: string;
  onClose(): void;
}

export function ZoomableFigure({ figure, alt, onClose }: ZoomableFigureProps) {
  const [viewport, setViewport] = useState(UNMEASURED_LAYOUT);
  const fitScale = calculateFitScale(figure, viewport);
  const fittedSize = { width: figure.width * fitScale, height: figure.height * fitScale };
  const zoom = useZoomGestures({ ...viewport, x: 0, y: 0 }, fittedSize);
  return (
    <>
      <ZoomToolbar
        closeLabel={t('figure.close')}
        isFitted={zoom.isFitted}
        onZoom={zoom.zoomAboutCenter}
        onClose={onClose}
      />
      <GestureDetector gesture={zoom.gesture}>
        <View
          accessible
          role="img"
          aria-label={alt}
          testID="figure-viewport"
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width * layout.height > 0 && setViewport(layout)
          }
          style={styles.viewport}
        >
          <Animated.View style={[fittedSize, zoom.contentStyle]}>
            <FigureDrawing figure={figure} />
          </Animated.View>
          <SharpLayer figure={figure} viewport={viewport} transform={zoom.transform} />
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    marginTop: ZOOM_TOOLBAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
