import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { PressableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { SPACING } from '../../constants/layout';
import type { TableBlock } from '../../domain/contentModels';
import { estimateColumnWidths } from '../../domain/concepts/tableLayout';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { calculateGridWidth, CELL_PADDING, TableGrid } from './TableGrid';

// Aligns the text of the outer cells with the text of the other cards.
const TABLE_MARGIN = SPACING.lg - CELL_PADDING;

/** One block per row, for a width at which columns would break their words. */
function StackedTable({ table: { headers, rows } }: { table: TableBlock }) {
  const styles = useStyles();
  return rows.map(([firstCell, ...cells], rowIndex) => (
    <View key={rowIndex} testID="stacked-table-row">
      <AppText variant="smallBold" style={styles.rowTitle}>
        {headers[0]}: {firstCell}
      </AppText>
      {cells.map((cell, index) => (
        <AppText key={index} variant="small" style={styles.cell}>
          <AppText variant="smallBold" color="accent">
            {headers[index + 1]}:
          </AppText>{' '}
          {cell}
        </AppText>
      ))}
    </View>
  ));
}

interface TableCardProps {
  table: TableBlock;
  width: number;
  onOpen(): void;
}

/** Never scrolls sideways, which would compete with the swipe between cards. */
export function TableCard({ table, width, onOpen }: TableCardProps) {
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const columns = useMemo(() => estimateColumnWidths(table), [table]);
  const doesGridFit =
    calculateGridWidth(columns, 'minWidth', fontScale) <= width - 2 * TABLE_MARGIN;

  return (
    <PressableCard label={t('concepts.table.open', { caption: table.caption })} onPress={onOpen}>
      <Row>
        <Icon name="table" color={colors.accent} />
        <Column shouldFill>
          <AppText variant="heading">{table.caption}</AppText>
        </Column>
        <Icon name="expand" color={colors.accent} />
      </Row>
      <Column gap="sm" style={styles.table}>
        {doesGridFit ? (
          <TableGrid table={table} columns={columns} scale={fontScale} />
        ) : (
          <StackedTable table={table} />
        )}
      </Column>
    </PressableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { marginHorizontal: -CELL_PADDING },
  rowTitle: {
    padding: CELL_PADDING,
    borderRadius: CELL_PADDING,
    backgroundColor: colors.primaryContainer,
  },
  cell: { paddingHorizontal: CELL_PADDING, paddingTop: SPACING.xs },
}));
