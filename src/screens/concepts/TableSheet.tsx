import clamp from 'lodash/clamp';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { RADIUS, SPACING } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import type { TableBlock } from '../../domain/contentModels';
import { estimateColumnWidths } from '../../domain/concepts/tableLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { calculateGridWidth, CELL_PADDING, TableGrid } from './TableGrid';

/** The sheet is laid out enlarged and then scaled down, because iOS blurs text that is scaled up. */
const LAYOUT_SCALE = 2;
const SHEET_PADDING = SPACING.sm * LAYOUT_SCALE;

interface TableSheetProps {
  table: TableBlock;
  /** The width into which the sheet is fitted. */
  viewportWidth: number;
}

/** The table as the viewer shows it. Zoom takes the place of the system's font scale. */
export const TableSheet = memo(function TableSheet({ table, viewportWidth }: TableSheetProps) {
  const styles = useStyles();
  const columns = estimateColumnWidths(table);
  const gridWidth = clamp(
    viewportWidth * LAYOUT_SCALE - 2 * SHEET_PADDING,
    calculateGridWidth(columns, 'minWidth', LAYOUT_SCALE),
    calculateGridWidth(columns, 'maxWidth', LAYOUT_SCALE),
  );
  return (
    <View style={[styles.sheet, { width: gridWidth + 2 * SHEET_PADDING }]}>
      <AppText role="heading" variant="heading" allowFontScaling={false} style={styles.caption}>
        {table.caption}
      </AppText>
      <TableGrid table={table} columns={columns} scale={LAYOUT_SCALE} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    padding: SHEET_PADDING,
    borderRadius: RADIUS.control * LAYOUT_SCALE,
    backgroundColor: colors.surface,
  },
  caption: {
    fontSize: TEXT_STYLES.heading.fontSize * LAYOUT_SCALE,
    lineHeight: TEXT_STYLES.heading.lineHeight * LAYOUT_SCALE,
    padding: CELL_PADDING * LAYOUT_SCALE,
  },
}));
