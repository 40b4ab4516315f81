import { View } from 'react-native';
import { RecallText } from '../../components/recall/RecallText';
import { AppText } from '../../components/ui/AppText';
import { SPACING } from '../../constants/layout';
import type { TableBlock } from '../../domain/contentModels';
import { createThemedStyles } from '../../hooks/useTheme';
import { ConceptSection } from './ConceptSection';

/** A table in recall mode. The headers and the first column stay as the cues for the other cells. */
export function RecallTable({ table: { caption, headers, rows } }: { table: TableBlock }) {
  const styles = useStyles();
  return (
    <ConceptSection icon="table" title={caption}>
      {rows.map(([firstCell, ...cells], rowIndex) => (
        <View key={rowIndex}>
          <AppText variant="smallBold" style={styles.rowTitle}>
            {headers[0]}: {firstCell}
          </AppText>
          {cells.map((cell, index) => (
            <View key={index} style={styles.cell}>
              <AppText aria-hidden variant="smallBold" color="accent" style={styles.header}>
                {headers[index + 1]}
              </AppText>
              <RecallText text={cell} cue={`${firstCell}, ${headers[index + 1]}`} />
            </View>
          ))}
        </View>
      ))}
    </ConceptSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rowTitle: { padding: SPACING.sm, borderRadius: SPACING.sm, backgroundColor: colors.surfaceMuted },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  header: { width: '32%', flexShrink: 0 },
}));
