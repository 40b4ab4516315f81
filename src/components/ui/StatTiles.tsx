import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface StatTilesProps {
  stats: readonly { label: string; value: string }[];
  /** 'solid' sits on the background and 'tinted' inside a card. */
  variant: 'solid' | 'tinted';
}

export function StatTiles({ stats, variant }: StatTilesProps) {
  const colors = useColors();
  const isSolid = variant === 'solid';
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[
            styles.tile,
            { backgroundColor: isSolid ? colors.primary : colors.primaryContainer },
          ]}
        >
          <AppText variant="title" color={isSolid ? 'onPrimary' : 'text'}>
            {value}
          </AppText>
          <AppText variant="caption" color={isSolid ? 'onPrimary' : 'textSecondary'}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
