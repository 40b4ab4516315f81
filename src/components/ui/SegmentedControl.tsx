import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

const GAP_PERCENT = 4;

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  /** A second line. Unlike a changing label, a changing short caption does not rewrap the rows. */
  getCaption?(value: Value): string;
  /** The most segments in one row; defaults to all of them. */
  columnCount?: number;
  onSelect(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  getCaption,
  columnCount = values.length,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // Segments share the row equally, less their gaps, unless a label needs more.
  const minWidth = `${100 / columnCount - GAP_PERCENT}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const caption = getCaption?.(value);
        return (
          <SpringPressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={caption ? `${getLabel(value)} ${caption}` : getLabel(value)}
            onPress={() => onSelect(value)}
            style={[styles.segment, { minWidth }, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? 'smallBold' : 'small'}
              color={isSelected ? 'onEmphasis' : 'text'}
            >
              {getLabel(value)}
            </AppText>
            {caption && (
              <AppText
                variant="captionBold"
                color={isSelected ? 'onEmphasis' : 'textSecondary'}
                style={styles.caption}
              >
                {caption}
              </AppText>
            )}
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  caption: { marginTop: -2 },
  selected: { backgroundColor: colors.activeFilter },
}));
