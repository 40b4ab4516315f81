import sumBy from 'lodash/sumBy';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { TEXT_STYLES } from '../../constants/typography';
import type { TableBlock } from '../../domain/contentModels';
import type { ColumnWidths } from '../../domain/concepts/tableLayout';
import { createThemedStyles } from '../../hooks/useTheme';

const { fontSize: FONT_SIZE, lineHeight: LINE_HEIGHT } = TEXT_STYLES.small;
export const CELL_PADDING = 6;

/** Converts `textWidth` from em to the width of its cell in dp. */
function calculateCellWidth(textWidth: number, scale: number): number {
  return (textWidth * FONT_SIZE + 2 * CELL_PADDING) * scale;
}

/** Returns the width of the grid at which no word breaks ('minWidth') or no cell wraps. */
export function calculateGridWidth(
  columns: readonly ColumnWidths[],
  limit: keyof ColumnWidths,
  scale: number,
): number {
  return sumBy(columns, (column) => calculateCellWidth(column[limit], scale));
}

interface TableGridProps {
  table: TableBlock;
  columns: readonly ColumnWidths[];
  /** Multiplies text and padding. It replaces the system's font scale, so it must include it. */
  scale: number;
}

export function TableGrid({ table, columns, scale }: TableGridProps) {
  const styles = useStyles();
  const textStyle = { fontSize: FONT_SIZE * scale, lineHeight: LINE_HEIGHT * scale };
  const cellStyles = columns.map(({ minWidth, maxWidth }) => ({
    width: calculateCellWidth(minWidth, scale),
    // Spare width goes mostly to the columns that would wrap.
    flexGrow: maxWidth - minWidth + 1,
    padding: CELL_PADDING * scale,
  }));

  return (
    <View role="table" aria-label={table.caption}>
      <View role="row" style={[styles.row, styles.header, { borderRadius: CELL_PADDING * scale }]}>
        {table.headers.map((header, columnIndex) => (
          <View key={columnIndex} role="columnheader" style={cellStyles[columnIndex]}>
            <AppText variant="smallBold" allowFontScaling={false} style={textStyle}>
              {header}
            </AppText>
          </View>
        ))}
      </View>
      {table.rows.map((cells, rowIndex) => (
        // Native screen readers have no table navigation, so a row names its own headers.
        <View
          key={rowIndex}
          accessible
          role="row"
          aria-label={cells.map((cell, index) => `${table.headers[index]}: ${cell}`).join(', ')}
          style={[styles.row, rowIndex > 0 && { borderTopWidth: scale }]}
        >
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} role="cell" style={cellStyles[columnIndex]}>
              <AppText
                variant={columnIndex === 0 ? 'smallBold' : 'small'}
                allowFontScaling={false}
                style={textStyle}
              >
                {cell}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderColor: colors.border },
  header: { backgroundColor: colors.primaryContainer },
}));
