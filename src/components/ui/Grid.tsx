import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';

interface GridProps {
  /** At the default font size; larger text needs proportionally wider cells. */
  minCellWidth: number;
  /** The permitted column counts above 1, in ascending order. The largest that fits is used. */
  columnCounts: readonly number[];
  gap?: keyof typeof SPACING;
  /** Stretches the rows over the parent's spare height. */
  shouldGrow?: boolean;
  children: ReactNode;
}

/** A grid for a small, fixed number of cells. A child with `flexGrow: 1` fills its row's height. */
export function Grid({ minCellWidth, columnCounts, gap = 'md', shouldGrow, children }: GridProps) {
  const [measuredWidth, measureWidth] = useMeasuredWidth();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = measuredWidth || windowWidth;
  const fittingCount = (width + SPACING[gap]) / (minCellWidth * fontScale + SPACING[gap]);
  const columnCount = columnCounts.findLast((count) => count <= fittingCount) ?? 1;

  return (
    <View onLayout={measureWidth} style={[shouldGrow && styles.growing, { gap: SPACING[gap] }]}>
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, shouldGrow && styles.growing, { gap: SPACING[gap] }]}
        >
          {times(columnCount, (columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  growing: { flexGrow: 1 },
  cell: { flex: 1 },
});
