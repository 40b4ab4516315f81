import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { ZOOM_TOOLBAR_HEIGHT, ZoomToolbar } from '../../components/ZoomToolbar';
import { Screen } from '../../components/ui/Screen';
import { SPACING } from '../../constants/layout';
import type { TableBlock } from '../../domain/contentModels';
import { useContent } from '../../hooks/useRuntime';
import { useCloseScreen } from '../../hooks/useStackNavigation';
import { useZoomGestures } from '../../hooks/useZoomGestures';
import { t } from '../../localization/translate';
import type { ScreenProps } from '../../navigation/routes';
import { ConceptUnavailableScreen } from './ConceptUnavailableScreen';
import { TableSheet } from './TableSheet';

// Not zero, which would make the scale that fits the sheet NaN.
const UNMEASURED_LAYOUT: LayoutRectangle = { x: 0, y: 0, width: 1, height: 1 };

function TableViewer({ table }: { table: TableBlock }) {
  const closeScreen = useCloseScreen();
  const [viewport, setViewport] = useState(UNMEASURED_LAYOUT);
  const [sheet, setSheet] = useState(UNMEASURED_LAYOUT);
  const { gesture, contentStyle, isFitted, zoomAboutCenter } = useZoomGestures(viewport, sheet);
  const sheetPlacement = {
    left: (viewport.width - sheet.width) / 2,
    top: (viewport.height - sheet.height) / 2,
    opacity: sheet === UNMEASURED_LAYOUT ? 0 : 1,
  };

  return (
    <Screen width="full">
      <ZoomToolbar
        closeLabel={t('concepts.table.close')}
        isFitted={isFitted}
        onZoom={zoomAboutCenter}
        onClose={closeScreen}
      />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.gestureArea}>
          <View
            testID="table-viewport"
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewport(layout)}
            style={styles.viewport}
          >
            {viewport !== UNMEASURED_LAYOUT && (
              <Animated.View
                testID="table-sheet"
                onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSheet(layout)}
                style={[styles.sheet, sheetPlacement, contentStyle]}
              >
                <TableSheet table={table} viewportWidth={viewport.width} />
              </Animated.View>
            )}
          </View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

export function TableViewerScreen({ route }: ScreenProps<'TableViewer'>) {
  const { conceptId, tableIndex, language } = route.params;
  const content = useContent();
  const card = content.findCard(conceptId);
  const table = card && content.editions[language].getCard(card).tables[tableIndex];
  return table ? <TableViewer table={table} /> : <ConceptUnavailableScreen />;
}

const styles = StyleSheet.create({
  gestureArea: { flex: 1, overflow: 'hidden' },
  viewport: { flex: 1, margin: SPACING.sm, marginTop: ZOOM_TOOLBAR_HEIGHT + SPACING.sm },
  sheet: { position: 'absolute' },
});
